export { ListingDetailScreen as default } from '@/screens/market/ListingDetailScreen';
