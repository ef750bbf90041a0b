import type { CodeRequest } from '@shotline/core/members/authSchemas';
import type { CodeSignInResult } from '@shotline/core/members/types';
import { useState, type ReactNode } from 'react';
import { CodeEntryStep } from '@/features/auth/CodeEntryStep';
import { CodeRequestStep, type CodeFlowName } from '@/features/auth/CodeRequestStep';
import { OwnershipStep } from '@/features/auth/OwnershipStep';
import { useCompleteSignIn } from '@/features/auth/useCompleteSignIn';

type Step =
  | { name: 'request'; identifier: CodeRequest | null }
  | { name: 'entry'; identifier: CodeRequest }
  | { name: 'ownership'; result: CodeSignInResult };

function CodeFlow({ flowName }: { flowName: CodeFlowName }): ReactNode {
  const completeSignIn = useCompleteSignIn();
  const [step, setStep] = useState<Step>({ name: 'request', identifier: null });

  async function handleVerified(result: CodeSignInResult): Promise<void> {
    if (result.canResetAccount) setStep({ name: 'ownership', result });
    else await completeSignIn(result);
  }

  switch (step.name) {
    case 'request':
      return (
        <CodeRequestStep
          flowName={flowName}
          previousIdentifier={step.identifier}
          onRequested={(identifier) => setStep({ name: 'entry', identifier })}
        />
      );
    case 'entry':
      return (
        <CodeEntryStep
          flowName={flowName}
          identifier={step.identifier}
          onVerified={handleVerified}
          onBack={() => setStep({ ...step, name: 'request' })}
        />
      );
    case 'ownership':
      return <OwnershipStep result={step.result} />;
  }
}

export function CodeSignInScreen(): ReactNode {
  return <CodeFlow flowName="signIn" />;
}

export function PasswordResetScreen(): ReactNode {
  return <CodeFlow flowName="resetPassword" />;
}
