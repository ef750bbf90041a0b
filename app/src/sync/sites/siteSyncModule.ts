import type { SyncModule } from '../types';

export const siteSyncModule: SyncModule = { handlers: {} };
