export { ProfileScreen as default } from '@/screens/members/ProfileScreen';
