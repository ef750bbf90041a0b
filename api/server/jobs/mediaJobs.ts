import { enqueueJob } from '../repositories/jobQueue.ts';
import { deleteUnreferencedMedia } from '../repositories/media.ts';
import { deleteMediaFiles } from '../services/media.ts';
import type { JobHandlers } from './types.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      delete_unreferenced_media: Record<string, never>;
      delete_media_files: { storageKeys: string[] };
    }
  }
}

const MEDIA_RETENTION_DAYS = 30;

export const mediaJobs = {
  delete_unreferenced_media: ({ database }) =>
    database.runTransaction(async (transaction) => {
      const storageKeys = await deleteUnreferencedMedia(transaction, MEDIA_RETENTION_DAYS);
      await enqueueJob(transaction, 'delete_media_files', { storageKeys });
    }),

  async delete_media_files(context, { storageKeys }) {
    for (const storageKey of storageKeys) await deleteMediaFiles(context, storageKey);
  },
} satisfies Partial<JobHandlers>;
