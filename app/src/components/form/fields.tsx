import { useField } from 'formik';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useAdapters } from '@/hooks/useAppServices';
import { cn } from '@/lib/classNames';
import { ChoiceChips, type Choice } from '../ChoiceChips';
import { IconButton } from '../IconButton';
import { getInputFrameClasses, SelectInput } from '../SelectInput';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { TextInput, type TextInputProps } from '../TextInput';
import { Field, type FieldProps } from './Field';
import { useTextChangeHandler } from './useTextChangeHandler';

export interface NamedFieldProps extends FieldProps {
  /** The key in the enclosing Form's values and errors. */
  name: string;
}

export type TextFieldProps = NamedFieldProps & TextInputProps;

export function TextField({ name, label, hint, className, ...inputProps }: TextFieldProps): ReactNode {
  const [{ value }, { error }] = useField<string>(name);
  const handleChangeText = useTextChangeHandler(name);
  return (
    <Field label={label} hint={hint} errorText={error} className={className}>
      <TextInput
        label={label}
        value={value}
        onChangeText={handleChangeText}
        error={error !== undefined}
        {...inputProps}
      />
    </Field>
  );
}

/** A TextField with a numeric keypad. The value stays text; parse it in the Form's toPayload. */
export function NumberField({ isSigned = false, ...props }: TextFieldProps & { isSigned?: boolean }): ReactNode {
  // The iOS decimal pad has no minus key.
  const signedKeyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return <TextField keyboardType={isSigned ? signedKeyboardType : 'decimal-pad'} autoCorrect={false} {...props} />;
}

/** With `isOptional`, pressing the selected chip sets the value to null. */
export function ChoiceField<Value>({
  name,
  choices,
  isOptional = false,
  ...fieldProps
}: NamedFieldProps & { choices: Choice<Value>[]; isOptional?: boolean }): ReactNode {
  const [{ value }, { error }, { setValue }] = useField<Value | null>(name);
  return (
    <Field {...fieldProps} errorText={error}>
      <ChoiceChips<Value | null>
        label={fieldProps.label}
        choices={choices}
        value={value}
        onChange={(nextValue) => void setValue(isOptional && nextValue === value ? null : nextValue)}
      />
    </Field>
  );
}

export function SelectField<Value>({
  name,
  choices,
  ...fieldProps
}: NamedFieldProps & { choices: Choice<Value>[] }): ReactNode {
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  return (
    <Field {...fieldProps} errorText={error}>
      <SelectInput
        label={fieldProps.label}
        choices={choices}
        value={value}
        onChange={(nextValue) => void setValue(nextValue)}
        hasError={error !== undefined}
      />
    </Field>
  );
}

export function SwitchField({
  name,
  ...props
}: { name: string } & Omit<SwitchRowProps, 'value' | 'onChange'>): ReactNode {
  const [{ value }, , { setValue }] = useField<boolean>(name);
  return <SwitchRow {...props} value={value} onChange={(nextValue) => void setValue(nextValue)} />;
}

/** The value is YYYY-MM-DD or HH:mm, and empty when unset. `isOptional` adds a clear button. */
export function DateTimeField({
  name,
  mode,
  isOptional = false,
  ...fieldProps
}: NamedFieldProps & { mode: 'date' | 'time'; isOptional?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { DateTimeInput } = useAdapters();
  const [{ value }, { error }, { setValue }] = useField<string>(name);
  return (
    <Field {...fieldProps} errorText={error}>
      <View className={cn(getInputFrameClasses(error !== undefined), 'flex-row items-center')}>
        <View className="flex-1">
          <DateTimeInput
            mode={mode}
            value={value}
            onChange={(text) => void setValue(text)}
            accessibilityLabel={fieldProps.label}
          />
        </View>
        {isOptional && value !== '' && (
          <IconButton
            icon={X}
            variant="ghost"
            color="textMuted"
            label={t('form.clearField', { label: fieldProps.label })}
            onPress={() => void setValue('')}
          />
        )}
      </View>
    </Field>
  );
}
