import { calculateSac, TANK_PRESETS } from '@shotline/core/dives/airConsumption';
import { GASES, type Gas } from '@shotline/core/dives/types';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { SacRow } from '@/features/dives/SacRow';
import { FigureRow } from './FigureRow';
import { parseFigures, type FigureValues } from './figureValues';

const COMMON_NITROX_O2_PCT = '32';

/** For a Form with FigureValues. */
export function GasChips(): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<FigureValues>();

  function selectGas(gas: Gas): void {
    void setValues({ ...values, gas, o2Pct: values.o2Pct || (gas === 'nitrox' ? COMMON_NITROX_O2_PCT : '') });
  }

  return (
    <ChoiceChips
      label={t('dive.fields.gas')}
      choices={GASES.map((gas) => ({ value: gas, label: t(`dive.gases.${gas}`) }))}
      value={values.gas}
      onChange={selectGas}
    />
  );
}

export function GasCard(): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<FigureValues>();
  const figures = parseFigures(values);
  const sac = values.maxDepthM.trim() === '' ? null : calculateSac(figures);
  return (
    <Card title={t('dive.fields.gas')} accessory={<GasChips />} className="gap-2 py-2">
      {values.gas !== 'air' && <FigureRow names={['o2Pct']} />}
      <FigureRow names={['tankL', 'startBar', 'endBar']} />
      <View className="-mx-4">
        <ChoiceChips<number | null>
          isScrollable
          label={t('diveEditor.tankPresets')}
          choices={TANK_PRESETS.map(({ name, tankL }) => ({ value: tankL, label: name }))}
          value={figures.tankL}
          onChange={(tankL) => void setFieldValue('tankL', String(tankL))}
        />
      </View>
      {sac !== null && Number.isFinite(sac) && sac >= 0 && (
        <View className="border-t border-border py-2">
          <SacRow litresPerMinute={sac} unitSystem={values.unitSystem} />
        </View>
      )}
    </Card>
  );
}
