import { accountResetSchema } from '@shotline/core/members/authSchemas';
import type { AuthResult } from '@shotline/core/members/types';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FactTable } from '@/components/FactTable';
import { Form } from '@/components/form/Form';
import { FormIntro } from '@/components/form/FormIntro';
import { FormScreen } from '@/components/form/FormScreen';
import { Screen, ScrollBody } from '@/components/Screen';
import { StepBackButton } from '@/components/StepBackButton';
import { useAppServices } from '@/hooks/useAppServices';
import { formatDate } from '@/lib/dateFormat';
import { createTokenClient, resetAccount } from '@/services/auth';
import { confirmAction, showErrorToast } from '@/stores/feedbackStore';
import { NewPasswordField } from './credentialFields';
import { useCompleteSignIn } from './useCompleteSignIn';

function AccountResetForm({ token, onBack }: { token: string; onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const { anonymousHttp } = useAppServices();
  const completeSignIn = useCompleteSignIn();

  async function submitReset({ newPassword }: { newPassword: string }): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('auth.ownership.confirmTitle'),
      message: t('auth.ownership.confirmMessage'),
      confirmLabel: t('auth.ownership.reset'),
      isDestructive: true,
    });
    if (isConfirmed)
      await completeSignIn(await resetAccount(createTokenClient(anonymousHttp.baseUrl, token), newPassword));
  }

  return (
    <Form
      initialValues={{ newPassword: '' }}
      schema={accountResetSchema}
      toPayload={(values) => values}
      onSubmit={submitReset}
    >
      <FormScreen
        title={t('auth.ownership.reset')}
        submitLabel={t('auth.ownership.reset')}
        leading={<StepBackButton onBack={onBack} />}
      >
        <FormIntro icon={RotateCcw} title={t('auth.ownership.resetTitle')} message={t('auth.ownership.resetMessage')} />
        <Card>
          <NewPasswordField />
        </Card>
      </FormScreen>
    </Form>
  );
}

/** Follows the first code sign-in to an email address, which someone else may have registered. */
export function OwnershipStep({ result }: { result: AuthResult }): ReactNode {
  const { t } = useTranslation();
  const completeSignIn = useCompleteSignIn();
  const [isResetting, setIsResetting] = useState(false);
  if (isResetting) return <AccountResetForm token={result.token} onBack={() => setIsResetting(false)} />;
  return (
    <Screen
      title={t('auth.signIn')}
      leading={null}
      footer={
        <>
          <Button
            label={t('auth.ownership.accept')}
            onPress={() => void completeSignIn(result).catch(showErrorToast)}
          />
          <Button variant="ghost" label={t('auth.ownership.deny')} onPress={() => setIsResetting(true)} />
        </>
      }
    >
      <ScrollBody>
        <FormIntro icon={ShieldCheck} title={t('auth.ownership.title')} message={t('auth.ownership.message')} />
        <FactTable
          facts={[
            { label: t('auth.email'), value: result.user.email },
            { label: t('profile.displayName'), value: result.user.displayName },
            { label: t('auth.ownership.createdOn'), value: formatDate(result.user.createdAt) },
          ]}
        />
      </ScrollBody>
    </Screen>
  );
}
