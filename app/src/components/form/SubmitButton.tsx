import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '@/lib/errors';
import { getErrorText } from '@/lib/errorText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useFormState } from './formState';

/** Submits the enclosing Form, and shows why the last attempt failed. */
export function SubmitButton({ label }: { label: string }): ReactNode {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, isValid } = useFormikContext();
  const { submitError, isPreparing } = useFormState();
  const isRetryable = submitError instanceof RequestError && (submitError.status === 0 || submitError.status >= 500);
  const handleSubmit = (): void => void submitForm();
  return (
    <>
      {submitError !== null && (
        <Notice
          tone="error"
          text={getErrorText(submitError)}
          actions={isRetryable ? [{ label: t('common.retry'), onPress: handleSubmit }] : []}
        />
      )}
      {submitError === null && !isValid && <Notice tone="error" text={t('errors.validation_failed')} />}
      <Button label={label} isLoading={isSubmitting} isDisabled={isPreparing} onPress={handleSubmit} />
    </>
  );
}
