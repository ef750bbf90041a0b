import type { FieldErrors } from '@shotline/core/common/errors';
import { codeRequestSchema, type CodeRequest } from '@shotline/core/members/authSchemas';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Form } from '@/components/form/Form';
import { FormIntro } from '@/components/form/FormIntro';
import { FormScreen } from '@/components/form/FormScreen';
import { useAppServices } from '@/hooks/useAppServices';
import { requestSignInCode } from '@/services/auth';
import { EmailField } from './credentialFields';
import { getInitialEmail } from './useCompleteSignIn';

export type CodeFlowName = 'signIn' | 'resetPassword';

interface CodeRequestStepProps {
  flowName: CodeFlowName;
  previousIdentifier: CodeRequest | null;
  onRequested(identifier: CodeRequest): void;
}

function toCodeRequest({ identifier }: { identifier: string }): CodeRequest {
  return /[a-z@]/i.test(identifier) ? { email: identifier.trim() } : { phone: identifier.trim() };
}

function mergeIdentifierErrors({ email, phone }: FieldErrors): FieldErrors {
  const identifier = email ?? phone;
  return identifier ? { identifier } : {};
}

export function CodeRequestStep({ flowName, previousIdentifier, onRequested }: CodeRequestStepProps): ReactNode {
  const { t } = useTranslation();
  const { anonymousHttp } = useAppServices();
  return (
    <Form
      initialValues={{ identifier: previousIdentifier?.email ?? previousIdentifier?.phone ?? getInitialEmail() }}
      schema={codeRequestSchema}
      toPayload={toCodeRequest}
      refineErrors={mergeIdentifierErrors}
      onSubmit={async (identifier) => {
        await requestSignInCode(anonymousHttp, identifier);
        onRequested(identifier);
      }}
    >
      <FormScreen title={t(`auth.codeFlows.${flowName}.screenTitle`)} submitLabel={t('auth.sendCode')}>
        <FormIntro
          icon={KeyRound}
          title={t(`auth.codeFlows.${flowName}.title`)}
          message={t(`auth.codeFlows.${flowName}.message`)}
        />
        <Card>
          <EmailField
            name="identifier"
            enterKeyHint="go"
            label={t('auth.identifier')}
            hint={t('auth.identifierHint')}
          />
        </Card>
      </FormScreen>
    </Form>
  );
}
