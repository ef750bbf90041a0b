import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useAdapters } from '@/hooks/useAppServices';
import { getDraftStorageKey } from '@/stores/accountStorage';
import { useSessionStore } from '@/stores/sessionStore';

export interface FormDraft<Values> {
  restoredValues: Values | null;
  /** Stores `values`; null deletes the draft. */
  writeDraft(values: Values | null): void;
  closeDraft(): Promise<void>;
}

const DISABLED_DRAFT = {
  restoredValues: null,
  writeDraft: (): void => undefined,
  closeDraft: (): Promise<void> => Promise.resolve(),
};

async function openDraft<Values>(
  storageKey: string,
  reportError: (error: unknown) => void,
): Promise<FormDraft<Values>> {
  const restoredValues = await AsyncStorage.getItem(storageKey)
    .then((text) => JSON.parse(text ?? 'null') as Values | null)
    .catch(reportError);
  let isClosed = false;
  return {
    restoredValues: restoredValues ?? null,
    writeDraft(values) {
      if (isClosed) return;
      (values === null
        ? AsyncStorage.removeItem(storageKey)
        : AsyncStorage.setItem(storageKey, JSON.stringify(values))
      ).catch(reportError);
    },
    closeDraft() {
      isClosed = true;
      return AsyncStorage.removeItem(storageKey).catch(reportError);
    },
  };
}

/** The signed-in account's stored draft for `draftKey`, or null while it loads. */
export function useFormDraft<Values>(draftKey: string | undefined): FormDraft<Values> | null {
  const { crashReporter } = useAdapters();
  const storageKey = useSessionStore(({ account }) =>
    account && draftKey ? getDraftStorageKey(account.id, draftKey) : null,
  );
  const [loaded, setLoaded] = useState<{ storageKey: string; draft: FormDraft<Values> } | null>(null);

  useEffect(() => {
    if (storageKey)
      void openDraft<Values>(storageKey, crashReporter.reportError).then((draft) => setLoaded({ storageKey, draft }));
  }, [storageKey, crashReporter]);

  if (storageKey === null) return DISABLED_DRAFT;
  return loaded?.storageKey === storageKey ? loaded.draft : null;
}
