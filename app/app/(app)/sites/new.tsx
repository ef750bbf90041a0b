export { NewSiteScreen as default } from '@/screens/sites/NewSiteScreen';
