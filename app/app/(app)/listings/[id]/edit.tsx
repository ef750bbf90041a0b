export { EditListingScreen as default } from '@/screens/listings/ListingEditorScreen';
