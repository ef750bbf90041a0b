import type { UnitSystem } from '@shotline/core/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { formatSac } from './diveText';

export function SacRow({
  litresPerMinute,
  unitSystem,
}: {
  litresPerMinute: number;
  unitSystem: UnitSystem;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="shrink">
        <Text variant="strong">{t('diveDetail.sac')}</Text>
        <Text variant="caption">{t('diveDetail.sacBasis')}</Text>
      </View>
      <Text variant="strong" color="primaryText">
        {formatSac(litresPerMinute, unitSystem)}
      </Text>
    </View>
  );
}
