import type { SyncModule } from '../types';

export const diveSyncModule: SyncModule = { handlers: {} };
