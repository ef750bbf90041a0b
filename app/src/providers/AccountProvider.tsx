import type { Account } from '@shotline/core/members/types';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccountContext } from '@/hooks/useAccount';
import { useAppServices } from '@/hooks/useAppServices';
import { SyncEngineContext } from '@/hooks/useSyncEngine';
import { openAccountRuntime, type AccountRuntime } from './accountRuntime';

/** Provides one account's data. Key it by `account.id`. */
export function AccountProvider({ account, children }: PropsWithChildren<{ account: Account }>): ReactNode {
  const services = useAppServices();
  const [runtime, setRuntime] = useState<AccountRuntime | null>(null);
  const [openError, setOpenError] = useState<Error | null>(null);

  useEffect(() => {
    const runtimePromise = openAccountRuntime(services, account.id);
    runtimePromise.then(setRuntime, setOpenError);
    return () => void runtimePromise.then((openedRuntime) => openedRuntime.close(), setOpenError);
  }, [services, account.id]);

  if (openError) throw openError;
  if (!runtime) return null;
  return (
    <AccountContext value={account}>
      <SyncEngineContext value={runtime.engine}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </SyncEngineContext>
    </AccountContext>
  );
}
