import type { MemberSummary } from '@shotline/core/members/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { MemberRow } from './MemberRow';
import { describeMember } from './memberText';
import { useRelationshipAction } from './useRelationships';

interface MemberListProps {
  query: PagedQuery<MemberSummary>;
  emptyState: ReactElement;
  /** Adds a button to each row. */
  rowAction?: 'unblock' | 'removeFollower';
}

export function MemberList({ rowAction, ...props }: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const applyAction = useRelationshipAction();

  function renderAction(member: MemberSummary): ReactNode {
    if (!rowAction) return null;
    const label = t(`members.${rowAction}.label`);
    return (
      <Button
        variant="secondary"
        size="small"
        label={label}
        accessibilityLabel={`${label} ${member.displayName}`}
        onPress={() => applyAction(rowAction, member)}
      />
    );
  }

  return (
    <PagedList
      {...props}
      keyExtractor={(member) => member.id}
      renderItem={({ item: member }) => (
        <Card className="py-3">
          <MemberRow
            member={member}
            subtitle={rowAction ? undefined : describeMember(member)}
            trailing={renderAction(member)}
          />
        </Card>
      )}
    />
  );
}
