import { buddySummarySyncModule } from './buddies/buddySummarySyncModule';
import { followeeSyncModule } from './buddies/followeeSyncModule';
import { chatSyncModule } from './chat/chatSyncModule';
import { diveSyncModule } from './dives/diveSyncModule';
import { listingSyncModule } from './listings/listingSyncModule';
import { siteSyncModule } from './sites/siteSyncModule';
import { speciesSyncModule } from './species/speciesSyncModule';
import { photoSyncModule } from './localPhotos';
import type { SyncModule } from './types';

export const SYNC_MODULES: SyncModule[] = [
  photoSyncModule,
  buddySummarySyncModule,
  chatSyncModule,
  diveSyncModule,
  followeeSyncModule,
  listingSyncModule,
  siteSyncModule,
  speciesSyncModule,
];
