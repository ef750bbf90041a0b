export { EditListingScreen as default } from '@/screens/market/ListingEditorScreen';
