import type { ModerationList } from '@shotline/core/moderation/decisions';
import type { QueueItems } from '@shotline/core/moderation/queueItems';
import { useIsFocused } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { ClaimCard } from './ClaimCard';
import type { QueueCardProps } from './DecisionButtons';
import { DecisionSheet, type DecisionPrompt } from './DecisionSheet';
import { ProRequestCard } from './ProRequestCard';
import { ReportCard } from './ReportCard';
import { SuggestionCard } from './SuggestionCard';
import { UpheldReportCard } from './UpheldReportCard';
import { useModerationQueue } from './useModeration';

type QueueCard<Queue extends ModerationList> = ComponentType<QueueCardProps<QueueItems[Queue]>>;

const QUEUE_CARDS: { [Queue in ModerationList]: QueueCard<Queue> } = {
  'pro-requests': ProRequestCard,
  'business-claims': ClaimCard,
  reports: ReportCard,
  'site-suggestions': SuggestionCard,
  'upheld-reports': UpheldReportCard,
};

/** A prompt is shown only while the screen has focus, so one that accompanies an editor appears on return. */
export function QueueList<Queue extends ModerationList>({ queue }: { queue: Queue }): ReactNode {
  const { t } = useTranslation();
  const query = useModerationQueue(queue);
  const isFocused = useIsFocused();
  const [prompt, setPrompt] = useState<DecisionPrompt | null>(null);
  const ItemCard: QueueCard<Queue> = QUEUE_CARDS[queue];
  return (
    <>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ItemCard item={item} onPrompt={setPrompt} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('moderation.emptyTitle')}
            message={t(queue === 'upheld-reports' ? 'moderation.emptyUpheldMessage' : 'moderation.emptyMessage')}
            actions={[
              { label: t('moderation.checkAgain'), isLoading: query.isFetching, onPress: () => void query.refetch() },
            ]}
          />
        }
      />
      {prompt && isFocused && <DecisionSheet queue={queue} prompt={prompt} onClose={() => setPrompt(null)} />}
    </>
  );
}
