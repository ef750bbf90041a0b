import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { cn } from '@/lib/classNames';
import { MAX_FONT_SCALES } from '@/theme/tokens';

interface ComposerInputProps extends Pick<TextInputProps, 'value' | 'onChangeText' | 'readOnly'> {
  /** The accessible name and the placeholder. */
  label: string;
  hasError: boolean;
}

/** A one-line input that grows with its text, for a row with a send button. */
export function ComposerInput({ label, hasError, ...props }: ComposerInputProps): ReactNode {
  return (
    <TextInput
      multiline
      aria-label={label}
      aria-invalid={hasError}
      placeholder={label}
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      className={cn(
        'max-h-32 min-h-11 min-w-0 flex-1 rounded-input border px-3.5 py-2.5 font-normal text-base text-text placeholder:text-text-muted',
        hasError ? 'border-error' : 'border-border',
      )}
      {...props}
    />
  );
}
