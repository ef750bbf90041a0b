import { registrationSchema } from '@shotline/core/members/authSchemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Form } from '@/components/form/Form';
import { FormIntro } from '@/components/form/FormIntro';
import { FormScreen } from '@/components/form/FormScreen';
import { AuthLink } from '@/features/auth/AuthLink';
import { EmailField, PasswordField, PhoneField } from '@/features/auth/credentialFields';
import { useCompleteSignIn } from '@/features/auth/useCompleteSignIn';
import { useAppServices } from '@/hooks/useAppServices';
import { registerAccount } from '@/services/auth';

export function RegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const { anonymousHttp } = useAppServices();
  const completeSignIn = useCompleteSignIn();
  return (
    <Form
      initialValues={{ email: '', password: '', phone: '' }}
      schema={registrationSchema}
      toPayload={(values) => ({ ...values, phone: values.phone.trim() || null })}
      onSubmit={async (registration) => completeSignIn(await registerAccount(anonymousHttp, registration))}
    >
      <FormScreen title={t('auth.createAccount')} submitLabel={t('auth.createAccount')}>
        <FormIntro title={t('auth.registerTitle')} message={t('auth.registerMessage')} />
        <Card>
          <EmailField />
          <PasswordField name="password" label={t('auth.password')} isNew />
          <PhoneField label={t('auth.optionalPhone')} hint={t('auth.phoneHint')} />
        </Card>
        <AuthLink label={t('auth.haveAccount')} onPress={() => router.replace('/sign-in')} />
      </FormScreen>
    </Form>
  );
}
