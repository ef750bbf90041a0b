export { MemberSearchScreen as default } from '@/screens/members/MemberSearchScreen';
