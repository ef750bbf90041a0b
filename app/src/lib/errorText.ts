import type { FieldError } from '@shotline/core/common/errors';
import { t } from 'i18next';

/** The member-facing text for an AppError, an ErrorPayload or any other thrown value. */
export function getErrorText(error: unknown): string {
  const code = (error as { code?: string } | null | undefined)?.code;
  return t(`errors.${code}`, { defaultValue: t('errors.unknown') });
}

export function getFieldErrorText({ code, min, max }: FieldError): string {
  return t(`validation.${code}`, { defaultValue: t('validation.invalid'), min, max });
}
