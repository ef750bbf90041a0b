export { CentreDetailScreen as default } from '@/screens/businesses/CentreDetailScreen';
