export { NewPostScreen as default } from '@/screens/feed/PostEditorScreen';
