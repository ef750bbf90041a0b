import { passwordSignInSchema } from '@shotline/core/members/authSchemas';
import { router } from 'expo-router';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Form } from '@/components/form/Form';
import { FormIntro } from '@/components/form/FormIntro';
import { FormScreen } from '@/components/form/FormScreen';
import { AuthLink } from '@/features/auth/AuthLink';
import { EmailField, PasswordField } from '@/features/auth/credentialFields';
import { getInitialEmail, useCompleteSignIn } from '@/features/auth/useCompleteSignIn';
import { useAppServices } from '@/hooks/useAppServices';
import { signInWithPassword } from '@/services/auth';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { anonymousHttp } = useAppServices();
  const completeSignIn = useCompleteSignIn();
  return (
    <Form
      initialValues={{ email: getInitialEmail(), password: '' }}
      schema={passwordSignInSchema}
      toPayload={(values) => values}
      onSubmit={async (input) => completeSignIn(await signInWithPassword(anonymousHttp, input))}
    >
      <FormScreen title={t('auth.signIn')} submitLabel={t('auth.signIn')}>
        <FormIntro title={t('auth.signInTitle')} message={t('auth.signInMessage')} />
        <Card className="pb-1">
          <EmailField />
          <PasswordField name="password" label={t('auth.password')} />
          <AuthLink
            size="small"
            className="-mr-3 -mt-2 self-end"
            label={t('auth.forgotPassword')}
            onPress={() => router.push('/reset-password')}
          />
        </Card>
        <AuthLink
          variant="secondary"
          icon={MessageSquareMore}
          label={t('auth.signInWithCode')}
          onPress={() => router.push('/code-sign-in')}
        />
      </FormScreen>
    </Form>
  );
}
