import type { SyncModule } from '../types';

export const speciesSyncModule: SyncModule = { handlers: {} };
