export { ListingDetailScreen as default } from '@/screens/listings/ListingDetailScreen';
