export { LogbookScreen as default } from '@/screens/dives/LogbookScreen';
