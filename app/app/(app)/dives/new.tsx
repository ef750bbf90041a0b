export { NewDiveScreen as default } from '@/screens/dives/NewDiveScreen';
