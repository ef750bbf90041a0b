export { MarketScreen as default } from '@/screens/listings/MarketScreen';
