export { MergeSitesScreen as default } from '@/screens/sites/MergeSitesScreen';
