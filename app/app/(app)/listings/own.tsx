export { OwnListingsScreen as default } from '@/screens/listings/OwnListingsScreen';
