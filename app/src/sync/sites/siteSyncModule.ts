import type { SyncModule } from '../types';
import { buildKnownSiteOperations } from './knownSites';
import { sendSiteCreation } from './siteWrites';

export const siteSyncModule: SyncModule = {
  handlers: {
    async site(context, creation) {
      const site = await sendSiteCreation(context, creation);
      context.invalidateQueries(['sites']);
      return (state) => buildKnownSiteOperations(state, site, context.getServerTime());
    },
  },
};
