export { BlockedMembersScreen as default } from '@/screens/settings/BlockedMembersScreen';
