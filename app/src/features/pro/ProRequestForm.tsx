import type { Photo } from '@shotline/core/media/photos';
import { PRO_ROLES } from '@shotline/core/members/types';
import { proRequestInputSchema, type ProRequest } from '@shotline/core/moderation/proRequests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ChoiceField, TextField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/Notice';
import { PhotosField } from '@/features/photos/PhotosField';
import { ProStatusCard } from './ProStatusCard';
import { useSubmitProRequest } from './useProRequest';

/** A first request, or a new attempt that starts from the values of `rejectedRequest`. */
export function ProRequestForm({ rejectedRequest }: { rejectedRequest: ProRequest | null }): ReactNode {
  const { t } = useTranslation();
  const submitRequest = useSubmitProRequest();
  return (
    <Form
      initialValues={{
        role: rejectedRequest?.role ?? 'instructor',
        certNumber: rejectedRequest?.certNumber ?? '',
        certPhotoKey: [] as Photo[],
      }}
      schema={proRequestInputSchema}
      toPayload={({ role, certNumber, certPhotoKey: [photo] }) => ({
        role,
        certNumber,
        certPhotoKey: photo?.storageKey ?? '',
      })}
      refineErrors={(fieldErrors, { certPhotoKey }) =>
        certPhotoKey.length === 0 ? { ...fieldErrors, certPhotoKey: { code: 'cert_photo_required' } } : fieldErrors
      }
      onSubmit={submitRequest}
      draftKey="pro-request"
    >
      <FormScreen
        title={t('proRequest.title')}
        submitLabel={t(rejectedRequest ? 'proRequest.resend' : 'proRequest.send')}
      >
        <ProStatusCard status={rejectedRequest ? 'rejected' : 'none'}>
          {rejectedRequest?.reason ? <Notice tone="warning" text={rejectedRequest.reason} /> : null}
        </ProStatusCard>
        <Card title={t('proRequest.certificate')}>
          <ChoiceField
            name="role"
            label={t('proRequest.role')}
            choices={PRO_ROLES.map((value) => ({ value, label: t(`proRequest.roles.${value}`) }))}
          />
          <TextField
            name="certNumber"
            label={t('proRequest.certNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <PhotosField
            name="certPhotoKey"
            label={t('proRequest.certPhoto')}
            hint={t('proRequest.certPhotoHint')}
            maxCount={1}
          />
        </Card>
      </FormScreen>
    </Form>
  );
}
