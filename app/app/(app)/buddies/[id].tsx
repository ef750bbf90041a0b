export { SharedDivesScreen as default } from '@/screens/buddies/SharedDivesScreen';
