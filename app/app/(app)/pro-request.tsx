export { ProRequestScreen as default } from '@/screens/pro/ProRequestScreen';
