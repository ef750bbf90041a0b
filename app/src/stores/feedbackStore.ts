import { create } from 'zustand';
import { getErrorText } from '@/lib/errorText';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  toastText: string | null;
  confirmation: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ toastText: null, confirmation: null }));

export function showToast(toastText: string): void {
  useFeedbackStore.setState({ toastText });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error));
}

/** Shows a dialog and resolves to whether the member confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  useFeedbackStore.getState().confirmation?.resolve(false);
  return new Promise((resolvePromise) => {
    function resolveConfirmation(isConfirmed: boolean): void {
      useFeedbackStore.setState({ confirmation: null });
      resolvePromise(isConfirmed);
    }
    useFeedbackStore.setState({ confirmation: { ...confirmation, resolve: resolveConfirmation } });
  });
}
