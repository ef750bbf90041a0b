import { codeSignInSchema, type CodeRequest } from '@shotline/core/members/authSchemas';
import type { CodeSignInResult } from '@shotline/core/members/types';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Form } from '@/components/form/Form';
import { FormIntro } from '@/components/form/FormIntro';
import { FormScreen } from '@/components/form/FormScreen';
import { StepBackButton } from '@/components/StepBackButton';
import { useAppServices } from '@/hooks/useAppServices';
import { requestSignInCode, signInWithCode } from '@/services/auth';
import type { CodeFlowName } from './CodeRequestStep';
import { NewPasswordField } from './credentialFields';
import { OneTimeCodeField, ResendCodeButton } from './OneTimeCodeField';

interface CodeEntryStepProps {
  flowName: CodeFlowName;
  identifier: CodeRequest;
  onVerified(result: CodeSignInResult): Promise<void>;
  onBack(): void;
}

export function CodeEntryStep({ flowName, identifier, onVerified, onBack }: CodeEntryStepProps): ReactNode {
  const { t } = useTranslation();
  const { anonymousHttp } = useAppServices();
  const resetsPassword = flowName === 'resetPassword';
  return (
    <Form
      initialValues={{ code: '', newPassword: resetsPassword ? '' : null }}
      schema={codeSignInSchema}
      toPayload={(values) => ({ ...identifier, ...values })}
      onSubmit={async (input) => onVerified(await signInWithCode(anonymousHttp, input))}
    >
      <FormScreen
        title={t(`auth.codeFlows.${flowName}.screenTitle`)}
        submitLabel={t(`auth.codeFlows.${flowName}.submit`)}
        leading={<StepBackButton onBack={onBack} />}
      >
        <FormIntro
          icon={MailCheck}
          title={t('auth.enterCode')}
          message={
            identifier.email
              ? t('auth.codeSentToEmail', { email: identifier.email })
              : t('auth.codeSentToPhone', { phone: identifier.phone })
          }
        />
        <Card>
          <OneTimeCodeField />
          {resetsPassword && <NewPasswordField />}
        </Card>
        <ResendCodeButton onResend={() => requestSignInCode(anonymousHttp, identifier)} />
      </FormScreen>
    </Form>
  );
}
