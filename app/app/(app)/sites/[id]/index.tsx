export { SiteDetailScreen as default } from '@/screens/sites/SiteDetailScreen';
