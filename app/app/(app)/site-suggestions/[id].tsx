export { SiteSuggestionScreen as default } from '@/screens/sites/SiteSuggestionScreen';
