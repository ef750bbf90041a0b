import type { Account } from '@shotline/core/members/types';
import { createRequiredContext } from '@/lib/requiredContext';

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
