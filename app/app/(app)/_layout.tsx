export { AccountLayout as default } from '@/screens/shell/AccountLayout';

// A screen opened from a link has the tabs under it in the stack.
export const unstable_settings = { anchor: '(tabs)' };
