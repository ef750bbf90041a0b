export { FollowingScreen as default } from '@/screens/members/FollowListScreen';
