export { SiteDivesScreen as default } from '@/screens/sites/SiteDivesScreen';
