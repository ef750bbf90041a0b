import { claimInputSchema, type ClaimInput } from '@shotline/core/businesses/schemas';
import type { BusinessSummary } from '@shotline/core/businesses/types';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/Sheet';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { invalidateResources } from '@/lib/queryData';
import { submitClaim } from '@/services/businesses';

export function ClaimSheet({ business, onClose }: { business: BusinessSummary; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const http = useHttpClient();
  const queryClient = useQueryClient();

  async function sendClaim(input: ClaimInput): Promise<void> {
    await submitClaim(http, business.id, input);
    await invalidateResources(queryClient, ['businesses', 'moderation']);
    onClose();
  }

  return (
    <Sheet title={t('centres.claim.action')} subtitle={business.name} onClose={onClose}>
      <Form
        draftKey={`business-claim/${business.id}`}
        schema={claimInputSchema}
        initialValues={{ note: '' }}
        toPayload={(values) => values}
        onSubmit={sendClaim}
      >
        <TextField name="note" label={t('centres.claim.note')} hint={t('centres.claim.noteHint')} multiline />
        <SubmitButton label={t('centres.claim.send')} />
      </Form>
    </Sheet>
  );
}
