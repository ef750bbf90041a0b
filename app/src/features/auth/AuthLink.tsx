import { useField } from 'formik';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { setTypedEmail } from './useCompleteSignIn';

/** A button that leads to another sign-in screen and passes it the Form's `email`. */
export function AuthLink({ onPress, ...props }: ButtonProps): ReactNode {
  const [{ value: email }] = useField<string>('email');
  return (
    <Button
      variant="ghost"
      {...props}
      onPress={() => {
        setTypedEmail(email);
        onPress();
      }}
    />
  );
}
