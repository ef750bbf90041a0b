export { ProfileEditorScreen as default } from '@/screens/members/ProfileEditorScreen';
