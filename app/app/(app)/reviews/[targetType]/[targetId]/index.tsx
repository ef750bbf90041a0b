export { ReviewListScreen as default } from '@/screens/reviews/ReviewListScreen';
