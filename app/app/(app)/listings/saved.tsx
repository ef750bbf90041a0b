export { SavedGearScreen as default } from '@/screens/market/SavedGearScreen';
