import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

/** "12 Oct 2026", for a YYYY-MM-DD date or for a timestamp in the device's time zone. */
export function formatDate(isoText: string): string {
  return format(parseISO(isoText), 'd MMM yyyy');
}

/** "Just now", "5 min ago", "2 h ago", "Yesterday", "3 days ago", then the date. */
export function formatRelativeTime(timestamp: string, now: Date = new Date()): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 1) return t('time.justNow');
  if (minuteCount < 60) return t('time.minutesAgo', { count: minuteCount });
  if (minuteCount < 24 * 60) return t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  const dayCount = differenceInCalendarDays(now, timestamp);
  return dayCount < 7 ? t('time.daysAgo', { count: dayCount }) : formatDate(timestamp);
}
