export { FollowersScreen as default } from '@/screens/members/FollowListScreen';
