import { suggestionRejectionSchema } from '@shotline/core/sites/schemas';
import type { SiteFieldName, SiteSuggestion } from '@shotline/core/sites/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/ButtonRow';
import { TextField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/Sheet';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { decideSuggestion } from '@/services/sites';
import { showToast } from '@/stores/feedbackStore';
import { useSiteInvalidation, useSiteMutation } from './useSites';

function RejectionSheet({ suggestion, onClose }: { suggestion: SiteSuggestion; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const http = useHttpClient();
  const invalidateSites = useSiteInvalidation();
  return (
    <Sheet
      title={t('siteSuggestion.rejectTitle')}
      subtitle={t('siteSuggestion.rejectSubtitle', { name: suggestion.author.displayName })}
      onClose={onClose}
    >
      <Form
        initialValues={{ comment: '' }}
        schema={suggestionRejectionSchema}
        toPayload={(values) => values}
        draftKey={`suggestion-rejection/${suggestion.id}`}
        onSubmit={async (input) => {
          await decideSuggestion(http, suggestion.id, 'reject', input);
          invalidateSites();
          onClose();
        }}
      >
        <TextField name="comment" label={t('siteSuggestion.reason')} multiline lineCount={3} />
        <SubmitButton label={t('siteSuggestion.rejectConfirm')} />
      </Form>
    </Sheet>
  );
}

/** The reviewer's buttons. Accepting omits `excludedFields`. */
export function SuggestionDecision({
  suggestion,
  excludedFields,
}: {
  suggestion: SiteSuggestion;
  excludedFields: SiteFieldName[];
}): ReactNode {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const fieldNames =
    excludedFields.length > 0
      ? suggestion.changes.map(({ field }) => field).filter((field) => !excludedFields.includes(field))
      : undefined;
  const acceptance = useSiteMutation(
    (http) => decideSuggestion(http, suggestion.id, 'accept', { fieldNames }),
    () => showToast(t('siteSuggestion.credited', { name: suggestion.author.displayName })),
  );
  return (
    <>
      <ButtonRow
        buttons={[
          {
            variant: 'secondary',
            label: t('siteSuggestion.reject'),
            isDisabled: acceptance.isPending,
            onPress: () => setIsRejecting(true),
          },
          {
            label: t(fieldNames ? 'siteSuggestion.acceptSelected' : 'siteSuggestion.accept'),
            isLoading: acceptance.isPending,
            isDisabled: fieldNames?.length === 0,
            onPress: acceptance.mutate,
          },
        ]}
      />
      {isRejecting && <RejectionSheet suggestion={suggestion} onClose={() => setIsRejecting(false)} />}
    </>
  );
}
