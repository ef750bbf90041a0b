export { CentreDetailScreen as default } from '@/screens/centres/CentreDetailScreen';
