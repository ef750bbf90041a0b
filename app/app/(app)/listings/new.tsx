export { NewListingScreen as default } from '@/screens/listings/ListingEditorScreen';
