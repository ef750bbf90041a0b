import { canEditSite } from '@shotline/core/sites/siteContent';
import type { SiteFieldName, SiteSuggestion } from '@shotline/core/sites/types';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { DetailBody } from '@/components/DetailBody';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { MemberRow } from '@/features/members/MemberRow';
import { getMemberName } from '@/features/members/memberText';
import { SiteRow } from '@/features/sites/SiteRow';
import { SuggestionChanges } from '@/features/sites/SuggestionChanges';
import { SuggestionDecision } from '@/features/sites/SuggestionDecision';
import { useSuggestion } from '@/features/sites/useSites';
import { useAccount } from '@/hooks/useAccount';
import { formatRelativeTime } from '@/lib/dateFormat';

const STATE_NOTICES = {
  pending: { tone: 'info', icon: Clock },
  accepted: { tone: 'success', icon: CircleCheck },
  rejected: { tone: 'warning', icon: CircleX },
} as const;

function StateNotice({ suggestion: { state, reviewer, reason } }: { suggestion: SiteSuggestion }): ReactNode {
  const { t } = useTranslation();
  const stateText = t(`siteSuggestion.states.${state}`, { name: getMemberName(reviewer) });
  return <Notice {...STATE_NOTICES[state]} text={reason ? `${stateText}: ${reason}` : stateText} />;
}

export function SiteSuggestionScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const query = useSuggestion(id);
  const [excludedFields, setExcludedFields] = useState<SiteFieldName[]>([]);
  const canDecide = query.data?.state === 'pending' && canEditSite(account, query.data.site);
  return (
    <Screen
      title={t('siteSuggestion.title')}
      footer={canDecide && query.data && <SuggestionDecision suggestion={query.data} excludedFields={excludedFields} />}
    >
      <QueryView query={query}>
        {(suggestion) => (
          <DetailBody>
            {!canDecide && <StateNotice suggestion={suggestion} />}
            <SiteRow site={suggestion.site} />
            <Card className="gap-2 py-3">
              <MemberRow member={suggestion.author} subtitle={formatRelativeTime(suggestion.createdAt)} />
              {suggestion.comment !== null && <Text>{suggestion.comment}</Text>}
            </Card>
            <Card title={t('siteSuggestion.changes')} className="gap-2">
              <SuggestionChanges
                suggestion={suggestion}
                selection={
                  canDecide && suggestion.changes.length > 1
                    ? { excludedFields, onChange: setExcludedFields }
                    : undefined
                }
              />
            </Card>
          </DetailBody>
        )}
      </QueryView>
    </Screen>
  );
}
