export { EditDiveScreen as default } from '@/screens/dives/EditDiveScreen';
