export { ReviewEditorScreen as default } from '@/screens/reviews/ReviewEditorScreen';
