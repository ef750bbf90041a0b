import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Notice } from '@/components/Notice';
import type { PlaceSort } from './types';
import { useUserLocation } from './useUserLocation';

/** Choosing distance requests the position. Without one the choice is disabled, with the reason. */
export function PlaceSortChips({ value, onChange }: { value: PlaceSort; onChange(sort: PlaceSort): void }): ReactNode {
  const { t } = useTranslation();
  const { position, unavailableReason, isLocating, requestLocation } = useUserLocation();
  return (
    <>
      <ChoiceChips<PlaceSort>
        label={t('map.sort.label')}
        value={value}
        choices={[
          {
            value: 'distance',
            label: t('map.sort.distance'),
            isDisabled: !position && (isLocating || unavailableReason !== null),
          },
          { value: 'name', label: t('map.sort.name') },
        ]}
        onChange={(sort) => {
          if (sort === 'distance' && !position) void requestLocation();
          onChange(sort);
        }}
      />
      {unavailableReason !== null && <Notice icon={LocateOff} text={unavailableReason} />}
    </>
  );
}
