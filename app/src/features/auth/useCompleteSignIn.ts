import type { AuthResult } from '@shotline/core/members/types';
import { create } from 'zustand';
import { useAppServices } from '@/hooks/useAppServices';
import { useSessionStore } from '@/stores/sessionStore';

/** Passes a typed address between the sign-in screens. A route parameter would reach crash reports. */
const useTypedEmailStore = create<{ email: string }>(() => ({ email: '' }));

export function setTypedEmail(email: string): void {
  useTypedEmailStore.setState({ email });
}

/** The address typed on the previous screen, or that of the expired session. */
export function getInitialEmail(): string {
  return useTypedEmailStore.getState().email || (useSessionStore.getState().account?.email ?? '');
}

/** Returns a function that starts the session. RootLayout then closes the sign-in screens. */
export function useCompleteSignIn(): (result: AuthResult) => Promise<void> {
  const { sessionManager } = useAppServices();
  return async (result) => {
    await sessionManager.startSession(result);
    setTypedEmail('');
  };
}
