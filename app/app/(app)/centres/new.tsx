export { NewCentreScreen as default } from '@/screens/businesses/NewCentreScreen';
