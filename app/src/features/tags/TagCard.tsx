import type { Dive } from '@shotline/core/dives/types';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Badge } from '@/components/Badge';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { DiveSummary } from '@/features/dives/DiveRow';
import { useDiveNumber, useLogbook } from '@/features/dives/useLogbook';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { findMatchingDive } from '@/sync/dives/tagResponses';
import { confirmAndRemoveTag } from './tagActions';

/** A pending tag in the inbox. */
export function TagCard({ source, onAccept }: { source: Dive; onAccept(): void }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const matchingDive = findMatchingDive(useLogbook().dives, source);
  const number = useDiveNumber(matchingDive ?? source);
  return (
    <Card className="py-3">
      <Pressable role="link" onPress={() => router.push(`/dives/${source.id}`)} className="active:opacity-70">
        <DiveSummary dive={source} />
      </Pressable>
      {matchingDive && <Badge icon={Link} label={t('tags.matchesDive', { number })} className="self-start" />}
      <ButtonRow
        size="small"
        buttons={[
          { variant: 'secondary', label: t('tags.remove'), onPress: () => void confirmAndRemoveTag(engine, source) },
          {
            variant: 'secondary',
            className: 'border-transparent bg-primary-container',
            label: t('tags.accept'),
            onPress: onAccept,
          },
        ]}
      />
    </Card>
  );
}
