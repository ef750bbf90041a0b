export { SavedSearchScreen as default } from '@/screens/market/SavedSearchScreen';
