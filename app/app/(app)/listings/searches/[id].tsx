export { SavedSearchScreen as default } from '@/screens/listings/SavedSearchScreen';
