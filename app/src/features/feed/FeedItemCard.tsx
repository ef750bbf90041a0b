import type { Dive } from '@shotline/core/dives/types';
import type { FeedItem } from '@shotline/core/feed/types';
import { formatQuantity } from '@shotline/core/units/units';
import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { StatRow } from '@/components/StatRow';
import { formatDuration } from '@/features/dives/diveText';
import { createReportAction } from '@/features/reports/ReportDialog';
import { useAccount } from '@/hooks/useAccount';
import { formatRelativeTime } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/textFormat';
import { useUnitSystem } from '@/stores/preferenceStore';
import { FeedCard } from './FeedCard';
import { describeBuddies, describePost } from './feedText';
import { usePostActions } from './usePostActions';

function SiteChip({ dive: { siteId, siteName } }: { dive: Dive }): ReactNode {
  if (!siteName) return null;
  const openSite = siteId ? (): void => router.push(`/sites/${siteId}`) : undefined;
  return <Chip role="link" tone="info" icon={MapPin} label={siteName} onPress={openSite} />;
}

function DiveCard({ item }: { item: FeedItem & { kind: 'dive' } }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const unitSystem = useUnitSystem();
  const { dive } = item;
  const hasPhoto = dive.photos.length > 0;
  const statistics = [
    { icon: ArrowDownToLine, label: t('feed.maxDepth'), value: formatQuantity(dive.maxDepthM, 'length', unitSystem) },
    { icon: Clock, label: t('feed.bottomTime'), value: formatDuration(dive.durationMin) },
  ];
  if (!hasPhoto && dive.waterTempC !== null)
    statistics.push({
      icon: Thermometer,
      label: t('feed.water'),
      value: formatQuantity(dive.waterTempC, 'temperature', unitSystem),
    });
  const menuAction =
    dive.ownerId === account.id
      ? { label: t('feed.editDive'), icon: Pencil, onPress: () => router.push(`/dives/${dive.id}/edit`) }
      : createReportAction('dive', dive.id);
  return (
    <FeedCard
      item={item}
      subtitle={joinDetails([formatRelativeTime(item.sharedAt), describeBuddies(dive.buddies, account.id)])}
      actions={[menuAction]}
      text={dive.notes}
      coverFallback={
        <View className="px-4">
          <StatRow statistics={statistics} />
        </View>
      }
    >
      <ChipRow>
        <SiteChip dive={dive} />
        {hasPhoto && statistics.map(({ icon, label, value }) => <Chip key={label} icon={icon} label={value} />)}
      </ChipRow>
    </FeedCard>
  );
}

function PostCard({ item }: { item: FeedItem & { kind: 'post' } }): ReactNode {
  const actions = usePostActions(item.post);
  return <FeedCard item={item} subtitle={describePost(item.post)} actions={actions} text={item.post.text} />;
}

export const FeedItemCard = memo(function FeedItemCard({ item }: { item: FeedItem }): ReactNode {
  return item.kind === 'dive' ? <DiveCard item={item} /> : <PostCard item={item} />;
});
