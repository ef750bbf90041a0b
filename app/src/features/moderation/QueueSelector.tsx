import { MODERATION_QUEUES, type ModerationList, type ModerationQueue } from '@shotline/core/moderation/decisions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { useModerationQueue } from './useModeration';

interface QueueSelectorProps {
  value: ModerationList;
  onChange(queue: ModerationList): void;
}

function QueueChip({ queue, value, onChange }: QueueSelectorProps & { queue: ModerationQueue }): ReactNode {
  const { t } = useTranslation();
  const { data: items = [], hasNextPage } = useModerationQueue(queue);
  const name = t(`moderation.queues.${queue}`);
  const labelKey = hasNextPage ? 'moderation.queueWithMinimumCount' : 'moderation.queueWithCount';
  const label = items.length > 0 ? t(labelKey, { name, count: items.length }) : name;
  return <Chip role="radio" label={label} isSelected={queue === value} onPress={() => onChange(queue)} />;
}

/** One chip for each queue, with its number of undecided items, and one for the upheld reports. */
export function QueueSelector(props: QueueSelectorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('moderation.queueLabel')}
      className="border-b border-border bg-surface px-4 py-1.5"
    >
      <ChipRow>
        {MODERATION_QUEUES.map((queue) => (
          <QueueChip key={queue} queue={queue} {...props} />
        ))}
        <Chip
          role="radio"
          label={t('moderation.upheldReports')}
          isSelected={props.value === 'upheld-reports'}
          onPress={() => props.onChange('upheld-reports')}
        />
      </ChipRow>
    </View>
  );
}
