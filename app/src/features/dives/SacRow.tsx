import type { UnitSystem } from '@shotline/core/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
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
    <ListRow
      title={t('diveDetail.sac')}
      subtitle={t('diveDetail.sacBasis')}
      trailing={
        <Text variant="strong" color="primaryText">
          {formatSac(litresPerMinute, unitSystem)}
        </Text>
      }
    />
  );
}
