import type { DiveTotals } from '@shotline/core/dives/totals';
import { formatQuantity } from '@shotline/core/units/units';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Clock from 'lucide-react-native/icons/clock';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatRow } from '@/components/StatRow';
import { useUnitSystem } from '@/stores/preferenceStore';
import { formatBottomTime } from './diveText';

export function DiveTotalsRow({ totals }: { totals: DiveTotals }): ReactNode {
  const { t } = useTranslation();
  const maxDepthText = formatQuantity(totals.maxDepthM ?? 0, 'length', useUnitSystem());
  return (
    <StatRow
      statistics={[
        { label: t('logbook.diveCount'), value: String(totals.diveCount), icon: Waves },
        { label: t('logbook.bottomTime'), value: formatBottomTime(totals.bottomTimeMin), icon: Clock },
        { label: t('logbook.deepest'), value: maxDepthText, icon: ArrowDownToLine },
      ]}
    />
  );
}
