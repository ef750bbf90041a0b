import { formatDiveDateTime } from '@shotline/core/dives/diveTime';
import type { Dive } from '@shotline/core/dives/types';
import { formatQuantity } from '@shotline/core/units/units';
import { router } from 'expo-router';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Avatar } from '@/features/members/Avatar';
import { PhotoImage } from '@/features/photos/PhotoImage';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useUnitSystem } from '@/stores/preferenceStore';
import { MAX_FONT_SCALES } from '@/theme/tokens';
import { formatDuration, getDiveTitle } from './diveText';

interface DiveRowProps {
  dive: Omit<Dive, 'owner' | 'ownerId'> & Partial<Pick<Dive, 'owner'>>;
  /** Shows the diver in place of the site, for a list of one site's dives. */
  showsOwner?: boolean;
  /** The logbook number of an own dive. */
  number?: number;
  /** A date-fns pattern, for a list whose headings give the year. */
  datePattern?: string;
  /** Shown after the date. */
  badge?: ReactNode;
}

function DiveTile({ dive, showsOwner, number = dive.number }: DiveRowProps): ReactNode {
  const { t } = useTranslation();
  const [cover] = dive.photos;
  if (showsOwner && dive.owner) return <Avatar member={dive.owner} size={48} />;
  if (number === undefined && cover)
    return <PhotoImage storageKey={cover.storageKey} className="h-12 w-12 rounded-input" />;
  return (
    <View className="min-h-12 min-w-12 items-center justify-center rounded-input bg-primary-container px-1.5">
      {number === undefined ? (
        <Icon icon={Waves} color="primaryText" />
      ) : (
        <Text
          variant="strong"
          color="primaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {t('dive.number', { number })}
        </Text>
      )}
    </View>
  );
}

/** A DiveRow's content, without the card and the link. */
export function DiveSummary(props: DiveRowProps): ReactNode {
  const { dive, showsOwner, datePattern, badge } = props;
  const unitSystem = useUnitSystem();
  const { isLargeText } = useWindowLayout();
  const figures = (
    <View className={isLargeText ? 'flex-row flex-wrap items-center gap-x-3' : 'items-end gap-0.5'}>
      <Text variant="strong">{formatQuantity(dive.maxDepthM, 'length', unitSystem)}</Text>
      <Text variant="caption">{formatDuration(dive.durationMin)}</Text>
    </View>
  );
  return (
    <View className="flex-row items-center gap-3">
      <DiveTile {...props} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {showsOwner && dive.owner ? dive.owner.displayName : getDiveTitle(dive)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <Text variant="caption">{formatDiveDateTime(dive, datePattern)}</Text>
          {badge}
        </View>
        {isLargeText && figures}
      </View>
      {!isLargeText && figures}
    </View>
  );
}

/** A dive in a list. Opens Dive detail. */
export function DiveRow(props: DiveRowProps): ReactNode {
  return (
    <Card className="py-3" onPress={() => router.push(`/dives/${props.dive.id}`)}>
      <DiveSummary {...props} />
    </Card>
  );
}
