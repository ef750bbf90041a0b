export { PostDetailScreen as default } from '@/screens/feed/PostDetailScreen';
