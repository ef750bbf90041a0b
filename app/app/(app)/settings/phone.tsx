export { PhoneScreen as default } from '@/screens/settings/PhoneScreen';
