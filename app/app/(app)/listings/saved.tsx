export { SavedGearScreen as default } from '@/screens/listings/SavedGearScreen';
