import { getUnitSymbol } from '@shotline/core/units/units';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { Field, FieldRow } from '@/components/form/Field';
import { useTextChangeHandler } from '@/components/form/useTextChangeHandler';
import { TextInput } from '@/components/TextInput';
import { FIGURE_QUANTITIES, type FigureName, type FigureValues } from './figureValues';

const KEYBOARD_TYPES: Partial<Record<FigureName, KeyboardTypeOptions>> = {
  durationMin: 'number-pad',
  o2Pct: 'number-pad',
  // The iOS decimal pad has no minus key.
  waterTempC: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};

function FigureInput({ name }: { name: FigureName }): ReactNode {
  const { t } = useTranslation();
  const { values, errors } = useFormikContext<FigureValues>();
  const handleChangeText = useTextChangeHandler(name);
  const label = t(`dive.fields.${name}`);
  const quantity = FIGURE_QUANTITIES[name];
  return (
    <Field label={t(`dive.shortFields.${name}`, { defaultValue: label })}>
      <TextInput
        label={label}
        unit={quantity ? getUnitSymbol(quantity, values.unitSystem) : t(`dive.units.${name}`, { defaultValue: '' })}
        value={values[name]}
        onChangeText={handleChangeText}
        error={errors[name] !== undefined}
        keyboardType={KEYBOARD_TYPES[name] ?? 'decimal-pad'}
        autoCorrect={false}
      />
    </Field>
  );
}

/** Numeric inputs side by side, for a Form with FigureValues. Their errors span the row. */
export function FigureRow({ names }: { names: readonly FigureName[] }): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormikContext<FigureValues>();
  const invalidNames = names.filter((name) => errors[name]);
  const errorLines = invalidNames.map((name) =>
    invalidNames.length > 1 ? `${t(`dive.fields.${name}`)}: ${errors[name]}` : errors[name],
  );
  return (
    <Field errorText={errorLines.join('\n')}>
      <FieldRow>
        {names.map((name) => (
          <FigureInput key={name} name={name} />
        ))}
      </FieldRow>
    </Field>
  );
}
