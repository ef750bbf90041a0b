import { MODERATION_QUEUES, type ModerationList, type ModerationQueue } from '@shotline/core/moderation/decisions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { cn } from '@/lib/classNames';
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
  const { isLargeText } = useWindowLayout();
  return (
    <View
      role="radiogroup"
      aria-label={t('moderation.queueLabel')}
      className={cn('border-b border-border bg-surface py-1.5', !isLargeText && 'px-4')}
    >
      <ChipRow isScrollable={isLargeText}>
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
