import type { GearFact } from '@shotline/core/listings/gearFacts';
import { getUnitSymbol, type UnitSystem } from '@shotline/core/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, NumberField, TextField } from '@/components/form/fields';
import { getGearOptionLabel } from './listingText';

/** The optional Form field named `fact.name`. */
export function GearFactField({ fact, unitSystem }: { fact: GearFact; unitSystem: UnitSystem }): ReactNode {
  const { t } = useTranslation();
  const fieldProps = { name: fact.name, label: t(`gear.facts.${fact.name}`) };
  switch (fact.kind) {
    case 'date':
      return (
        <TextField
          {...fieldProps}
          placeholder={t('listingEditor.datePlaceholder')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      );
    case 'number':
      return <NumberField {...fieldProps} unit={fact.unit} />;
    case 'quantity':
      return <NumberField {...fieldProps} unit={getUnitSymbol(fact.quantity, unitSystem)} />;
    default: {
      const options = fact.kind === 'choice' ? fact.options : [true, false];
      const choices = options.map((value) => ({ value, label: getGearOptionLabel(value) }));
      return <ChoiceField<string | boolean> {...fieldProps} choices={choices} isOptional />;
    }
  }
}
