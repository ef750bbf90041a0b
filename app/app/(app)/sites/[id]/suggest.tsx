export { SuggestEditScreen as default } from '@/screens/sites/SuggestEditScreen';
