import { phoneConfirmationSchema, phoneUpdateSchema } from '@shotline/core/members/authSchemas';
import { formatPhone, normalizePhone } from '@shotline/core/members/contactDetails';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Form } from '@/components/form/Form';
import { FormIntro } from '@/components/form/FormIntro';
import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/Notice';
import { StepBackButton } from '@/components/StepBackButton';
import { PhoneField } from '@/features/auth/credentialFields';
import { OneTimeCodeField, ResendCodeButton } from '@/features/auth/OneTimeCodeField';
import { useAccount } from '@/hooks/useAccount';
import { useAppServices } from '@/hooks/useAppServices';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { navigateBack } from '@/lib/navigation';
import { confirmPhone, savePhone } from '@/services/account';
import { showToast } from '@/stores/feedbackStore';

function PhoneConfirmationForm({ phone, onBack }: { phone: string; onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const http = useHttpClient();
  const { sessionManager } = useAppServices();

  async function submitCode({ code }: { code: string }): Promise<void> {
    await sessionManager.updateAccount(await confirmPhone(http, code));
    showToast(t('settings.phone.confirmed'));
    navigateBack();
  }

  return (
    <Form
      initialValues={{ code: '' }}
      schema={phoneConfirmationSchema}
      toPayload={(values) => values}
      onSubmit={submitCode}
    >
      <FormScreen
        title={t('settings.phone.title')}
        submitLabel={t('settings.phone.confirm')}
        leading={<StepBackButton onBack={onBack} />}
      >
        <FormIntro
          icon={MessageSquareMore}
          title={t('auth.enterCode')}
          message={t('settings.phone.codeSent', { phone: formatPhone(phone) })}
        />
        <Card>
          <OneTimeCodeField />
        </Card>
        <ResendCodeButton onResend={() => savePhone(http, phone)} />
      </FormScreen>
    </Form>
  );
}

export function PhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const http = useHttpClient();
  const account = useAccount();
  const { sessionManager } = useAppServices();
  const [isConfirming, setIsConfirming] = useState(false);

  async function submitPhone({ phone }: { phone: string | null }): Promise<void> {
    const { user, isCodeSent } = await savePhone(http, phone);
    await sessionManager.updateAccount(user);
    if (isCodeSent) return setIsConfirming(true);
    showToast(t(phone ? 'settings.phone.saved' : 'settings.phone.removed'));
    navigateBack();
  }

  if (isConfirming && account.phone)
    return <PhoneConfirmationForm phone={account.phone} onBack={() => setIsConfirming(false)} />;
  return (
    <Form
      initialValues={{ phone: formatPhone(account.phone ?? '') }}
      schema={phoneUpdateSchema}
      toPayload={({ phone }) => ({ phone: normalizePhone(phone, account.countryCode) ?? (phone.trim() || null) })}
      onSubmit={submitPhone}
    >
      <FormScreen title={t('settings.phone.title')} submitLabel={t('settings.phone.save')}>
        <Card>
          <PhoneField
            label={t('settings.phone.title')}
            hint={t(account.phone ? 'settings.phone.removeHint' : 'auth.phoneHint')}
          />
        </Card>
        {account.isPhoneConfirmed ? (
          <Notice tone="success" icon={CircleCheck} text={t('settings.phone.confirmedNotice')} />
        ) : (
          <Notice text={t('settings.phone.unconfirmedNotice')} />
        )}
      </FormScreen>
    </Form>
  );
}
