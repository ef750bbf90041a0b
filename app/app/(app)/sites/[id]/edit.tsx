export { EditSiteScreen as default } from '@/screens/sites/EditSiteScreen';
