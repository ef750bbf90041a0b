import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from './ButtonRow';

interface FilterButtonsProps {
  applyLabel: string;
  canClear?: boolean;
  onApply(): void;
  onClear(): void;
}

/** The footer of a filter sheet. */
export function FilterButtons({ applyLabel, canClear = true, onApply, onClear }: FilterButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow
      buttons={[
        { variant: 'secondary', label: t('common.clearFilters'), isDisabled: !canClear, onPress: onClear },
        { label: applyLabel, onPress: onApply },
      ]}
    />
  );
}
