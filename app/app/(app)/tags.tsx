export { TagInboxScreen as default } from '@/screens/buddies/TagInboxScreen';
