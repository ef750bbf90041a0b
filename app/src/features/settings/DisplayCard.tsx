import { getUnitSymbol, UNIT_SYSTEMS } from '@shotline/core/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Field } from '@/components/form/Field';
import { joinDetails } from '@/lib/textFormat';
import { THEME_PREFERENCES, usePreferenceStore } from '@/stores/preferenceStore';

const EXAMPLE_QUANTITIES = ['length', 'temperature', 'pressure', 'weight'] as const;

export function DisplayCard(): ReactNode {
  const { t } = useTranslation();
  const { unitSystem, theme } = usePreferenceStore();
  const unitSymbols = EXAMPLE_QUANTITIES.map((quantity) => getUnitSymbol(quantity, unitSystem)).join(', ');
  return (
    <Card title={t('settings.display')}>
      <Field label={joinDetails([t('settings.units'), unitSymbols])}>
        <ChoiceChips
          label={t('settings.units')}
          choices={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.unitSystems.${value}`) }))}
          value={unitSystem}
          onChange={(value) => usePreferenceStore.setState({ unitSystem: value })}
        />
      </Field>
      <Field label={t('settings.theme')}>
        <ChoiceChips
          label={t('settings.theme')}
          choices={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(value) => usePreferenceStore.setState({ theme: value })}
        />
      </Field>
    </Card>
  );
}
