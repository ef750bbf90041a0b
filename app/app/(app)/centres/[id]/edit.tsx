export { EditCentreScreen as default } from '@/screens/centres/EditCentreScreen';
