import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@shotline/core/members/authSchemas';
import { normalizeCode } from '@shotline/core/members/contactDetails';
import { useField } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField, type RenderCellOptions } from 'react-native-confirmation-code-field';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { getInputFrameClasses } from '@/components/SelectInput';
import { Text } from '@/components/Text';
import { cn } from '@/lib/classNames';
import { showErrorToast, showToast } from '@/stores/feedbackStore';

/** Leaves room for the separators of a pasted code. */
const MAX_INPUT_LENGTH = 3 * CODE_LENGTH;

/** The Form field named `code`. */
export function OneTimeCodeField(): ReactNode {
  const { t } = useTranslation();
  const [{ value }, { error }, { setValue }] = useField<string>('code');
  const label = t('auth.code', { length: CODE_LENGTH });

  function renderCell({ index, symbol, isFocused }: RenderCellOptions): ReactNode {
    return (
      <View
        key={index}
        aria-hidden
        className={cn(
          getInputFrameClasses(error !== undefined),
          'min-h-14 flex-1 items-center justify-center',
          isFocused && 'border-2 border-primary-text',
        )}
      >
        <Text variant="title">{symbol}</Text>
      </View>
    );
  }

  return (
    <Field label={label} hint={t('auth.codeHint', { minutes: CODE_LIFETIME_MINUTES })} errorText={error}>
      <CodeField
        aria-label={label}
        autoFocus
        inputMode="numeric"
        textContentType="oneTimeCode"
        caretHidden={value !== ''}
        cellCount={CODE_LENGTH}
        maxLength={MAX_INPUT_LENGTH}
        rootStyle={{ gap: 6 }}
        value={value}
        onChangeText={(text) => void setValue(normalizeCode(text).replace(/\D/g, '').slice(0, CODE_LENGTH))}
        renderCell={renderCell}
      />
    </Field>
  );
}

export function ResendCodeButton({ onResend }: { onResend(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);
  const [, , { setValue }] = useField<string>('code');

  function resendCode(): void {
    setIsSending(true);
    void onResend()
      .then(() => setValue('', false))
      .then(() => showToast(t('auth.codeResent')), showErrorToast)
      .finally(() => setIsSending(false));
  }

  return <Button variant="ghost" label={t('auth.resendCode')} isLoading={isSending} onPress={resendCode} />;
}
