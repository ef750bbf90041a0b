import { passwordChangeSchema } from '@shotline/core/members/authSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Form } from '@/components/form/Form';
import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/Notice';
import { NewPasswordField, PasswordField } from '@/features/auth/credentialFields';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { navigateBack } from '@/lib/navigation';
import { changePassword } from '@/services/account';
import { showToast } from '@/stores/feedbackStore';

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const http = useHttpClient();
  return (
    <Form
      initialValues={{ currentPassword: '', newPassword: '' }}
      schema={passwordChangeSchema}
      toPayload={(values) => values}
      onSubmit={async (input) => {
        await changePassword(http, input);
        showToast(t('settings.password.changed'));
        navigateBack();
      }}
    >
      <FormScreen title={t('settings.password.title')} submitLabel={t('settings.password.title')}>
        <Card>
          <PasswordField
            name="currentPassword"
            enterKeyHint="done"
            label={t('settings.password.current')}
            hint={t('settings.password.currentHint')}
          />
          <NewPasswordField />
        </Card>
        <Notice text={t('settings.password.notice')} />
      </FormScreen>
    </Form>
  );
}
