export { NewCentreScreen as default } from '@/screens/centres/NewCentreScreen';
