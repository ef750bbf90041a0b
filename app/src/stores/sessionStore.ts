import type { Account } from '@shotline/core/members/types';
import { create } from 'zustand';

/** An account without a token is an expired session: local data stays open and the outbox is paused. */
interface SessionState {
  account: Account | null;
  token: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ account: null, token: null }));
