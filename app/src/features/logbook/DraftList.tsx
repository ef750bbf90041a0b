import { dateSchema } from '@shotline/core/common/schemas';
import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import type { DiveFormValues } from '@/features/diveEditor/diveFormValues';
import { getDiveTitle } from '@/features/dives/diveText';
import { useLocalCollection } from '@/hooks/useSyncEngine';
import { formatDate } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/textFormat';

/** Saved drafts, most recently saved first. */
export function DraftList(): ReactNode {
  const { t } = useTranslation();
  return [...useLocalCollection('diveDrafts').values()]
    .sort((first, second) => second.savedAt.localeCompare(first.savedAt))
    .map(({ id, formValues }) => {
      const { siteName, date, time } = formValues as DiveFormValues;
      return (
        <Card key={id} className="border-dashed border-text-muted py-3">
          <ListRow
            title={getDiveTitle({ siteName })}
            titleAccessory={<Badge label={t('logbook.draft')} />}
            subtitle={joinDetails([dateSchema.isValidSync(date) && formatDate(date), time])}
            leading={<IconCircle icon={FilePenLine} size={48} />}
            onPress={() => router.push(`/dives/${id}/edit`)}
          />
        </Card>
      );
    });
}
