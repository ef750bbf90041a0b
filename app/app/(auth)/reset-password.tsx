export { PasswordResetScreen as default } from '@/screens/auth/CodeSignInScreen';
