import { t } from 'i18next';
import { joinDetails } from '@/lib/textFormat';
import type { BuddyHistory } from './buddyDirectory';

/** For example "12 dives together · 2 tags waiting". */
export function describeBuddyHistory({ sharedDiveCount, pendingTagCount }: BuddyHistory): string {
  return joinDetails([
    sharedDiveCount > 0 && t('buddies.divesTogether', { count: sharedDiveCount }),
    pendingTagCount > 0 && t('buddies.pendingTags', { count: pendingTagCount }),
  ]);
}
