export { SiteHistoryScreen as default } from '@/screens/sites/SiteHistoryScreen';
