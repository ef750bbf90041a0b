import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/ButtonRow';
import type { DecisionPrompt } from './DecisionSheet';

export interface QueueCardProps<Item> {
  item: Item;
  onPrompt(prompt: DecisionPrompt): void;
}

interface DecisionText {
  /** The confirmation question. */
  title: string;
  /** Defaults to Approve or Reject. */
  label?: string;
}

export function DecisionButtons({
  item,
  onPrompt,
  approval,
  rejection,
}: QueueCardProps<{ id: string }> & { approval: DecisionText; rejection: DecisionText }): ReactNode {
  const { t } = useTranslation();
  const options = [
    { label: t('moderation.reject'), ...rejection, isApproved: false },
    { label: t('moderation.approve'), ...approval, isApproved: true },
  ];
  return (
    <ButtonRow
      size="small"
      buttons={options.map(({ label, title, isApproved }) => ({
        label,
        variant: isApproved ? 'primary' : 'secondary',
        onPress: () => onPrompt({ itemId: item.id, isApproved, title, confirmLabel: label }),
      }))}
    />
  );
}
