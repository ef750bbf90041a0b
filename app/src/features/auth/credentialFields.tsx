import { MIN_PASSWORD_LENGTH } from '@shotline/core/members/authSchemas';
import { useFormikContext } from 'formik';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/form/fields';
import { IconButton } from '@/components/IconButton';

/** A TextField without automatic corrections. Its return key submits the form unless `enterKeyHint` is given. */
function CredentialField({ enterKeyHint = 'go', ...props }: TextFieldProps): ReactNode {
  const { submitForm, isSubmitting } = useFormikContext();
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={enterKeyHint}
      onSubmitEditing={() => {
        if (enterKeyHint === 'go' && !isSubmitting) void submitForm();
      }}
      {...props}
    />
  );
}

export function EmailField(props: Partial<TextFieldProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <CredentialField
      name="email"
      label={t('auth.email')}
      inputMode="email"
      enterKeyHint="done"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PhoneField(props: Pick<TextFieldProps, 'label' | 'hint'>): ReactNode {
  return <CredentialField name="phone" inputMode="tel" autoComplete="tel" {...props} />;
}

export function PasswordField({ isNew = false, ...props }: TextFieldProps & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <CredentialField
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          variant="ghost"
          color="textMuted"
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField(): ReactNode {
  const { t } = useTranslation();
  return <PasswordField name="newPassword" label={t('auth.newPassword')} isNew />;
}
