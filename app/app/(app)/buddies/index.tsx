export { BuddiesScreen as default } from '@/screens/buddies/BuddiesScreen';
