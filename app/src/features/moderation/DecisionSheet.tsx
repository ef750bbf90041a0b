import { decisionInputSchema, type ModerationList } from '@shotline/core/moderation/decisions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/stores/feedbackStore';
import { useSaveDecision } from './useModeration';

/** A decision that awaits the moderator's confirmation. */
export interface DecisionPrompt {
  itemId: string;
  isApproved: boolean;
  title: string;
  confirmLabel: string;
}

interface DecisionSheetProps {
  queue: ModerationList;
  prompt: DecisionPrompt;
  onClose(): void;
}

export function DecisionSheet({ queue, prompt, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveDecision = useSaveDecision(queue);
  const { itemId, isApproved } = prompt;
  const isReasonInternal = queue === 'reports' || queue === 'upheld-reports';
  const isReasonRequired = !isApproved && !isReasonInternal;
  return (
    <Sheet title={prompt.title} onClose={onClose}>
      <Form
        initialValues={{ reason: '' }}
        schema={decisionInputSchema}
        toPayload={({ reason }) => ({ reason })}
        refineErrors={(fieldErrors, { reason }) =>
          isReasonRequired && reason.trim() === '' ? { reason: { code: 'required' } } : fieldErrors
        }
        onSubmit={async ({ reason }) => {
          await saveDecision(itemId, { isApproved, reason });
          onClose();
          showToast(t('moderation.decided'));
        }}
        draftKey={`decision/${itemId}/${isApproved}`}
      >
        <TextField
          name="reason"
          label={t(isReasonRequired ? 'moderation.reason' : 'moderation.note')}
          hint={t(isReasonInternal ? 'moderation.noteHint' : 'moderation.reasonHint')}
          multiline
          lineCount={2}
        />
        <SubmitButton label={prompt.confirmLabel} />
      </Form>
    </Sheet>
  );
}
