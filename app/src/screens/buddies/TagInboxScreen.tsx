import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { returnToLogbook } from '@/features/dives/diveActions';
import { useIsLogbookLoading, useLogbook } from '@/features/dives/useLogbook';
import { MemberRow } from '@/features/members/MemberRow';
import { AcceptSheet } from '@/features/tags/AcceptSheet';
import { TagCard } from '@/features/tags/TagCard';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { joinDetails } from '@/lib/textFormat';
import { showErrorToast, showToast } from '@/stores/feedbackStore';
import { acceptAllTags, findMatchingDive } from '@/sync/dives/tagResponses';

export function TagInboxScreen(): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { dives, inboxTags } = useLogbook();
  const isLoading = useIsLogbookLoading();
  const [openSourceId, setOpenSourceId] = useState<string | null>(null);
  const sources = inboxTags.map((tag) => tag.dive).sort((first, second) => first.ownerId.localeCompare(second.ownerId));
  const openSource = sources.find((source) => source.id === openSourceId);
  const matchCount = sources.filter((source) => findMatchingDive(dives, source)).length;

  async function acceptInbox(): Promise<void> {
    const { copiedCount, linkedCount } = await acceptAllTags(engine, sources);
    if (copiedCount + linkedCount === 0) return;
    showToast(
      joinDetails([
        copiedCount > 0 && t('tags.copiedCount', { count: copiedCount }),
        linkedCount > 0 && t('tags.linkedCount', { count: linkedCount }),
      ]),
    );
    returnToLogbook();
  }

  const footer = sources.length > 1 && (
    <>
      {matchCount > 0 && (
        <Text variant="caption" className="text-center">
          {t('tags.acceptAllHint', { count: matchCount })}
        </Text>
      )}
      <Button
        label={t('tags.acceptAll', { total: sources.length })}
        onPress={() => void acceptInbox().catch(showErrorToast)}
      />
    </>
  );

  const emptyState = (
    <EmptyState
      icon={Inbox}
      title={t('tags.emptyTitle')}
      message={t('tags.emptyMessage')}
      actions={[{ label: t('tags.openLogbook'), onPress: returnToLogbook }]}
    />
  );

  return (
    <Screen title={t('tags.title')} footer={footer}>
      <List
        data={sources}
        keyExtractor={(source) => source.id}
        onRefresh={engine.pullChanges}
        ListEmptyComponent={isLoading ? <Skeleton /> : emptyState}
        renderItem={({ item, index }) => (
          <View className="gap-3">
            {item.ownerId !== sources[index - 1]?.ownerId && (
              <MemberRow
                member={item.owner}
                subtitle={t('tags.taggerCount', {
                  count: sources.filter((source) => source.ownerId === item.ownerId).length,
                })}
              />
            )}
            <TagCard source={item} onAccept={() => setOpenSourceId(item.id)} />
          </View>
        )}
      />
      {openSource && <AcceptSheet source={openSource} onClose={() => setOpenSourceId(null)} />}
    </Screen>
  );
}
