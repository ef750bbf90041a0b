import type { View } from 'react-native';
import { createRequiredContext } from '@/lib/requiredContext';

interface FormState {
  /** The rejection of the latest onSubmit, or null. */
  submitError: unknown;
  /** The fields that show an error. */
  invalidFieldViews: Set<View>;
  /** True while a field prepares a value, such as a picked photo. Submitting is disabled meanwhile. */
  isPreparing: boolean;
  setIsPreparing(isPreparing: boolean): void;
  draftKey: string | undefined;
  isDraftRestored: boolean;
  /** Resets the form to its initial values. */
  discardDraft(): void;
  /** Deletes the stored draft and stops storing changes. Submitting calls it. */
  closeDraft(): Promise<void>;
}

export const [FormStateContext, useFormState] = createRequiredContext<FormState>('FormStateContext');
