import type { SyncModule } from '../types';

export const listingSyncModule: SyncModule = { handlers: {} };
