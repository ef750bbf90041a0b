export { EditCentreScreen as default } from '@/screens/businesses/EditCentreScreen';
