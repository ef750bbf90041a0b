export { OwnListingsScreen as default } from '@/screens/market/OwnListingsScreen';
