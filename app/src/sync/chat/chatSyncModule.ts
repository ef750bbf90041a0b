import type { SyncModule } from '../types';

export const chatSyncModule: SyncModule = { handlers: {} };
