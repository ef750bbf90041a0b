export { NewListingScreen as default } from '@/screens/market/ListingEditorScreen';
