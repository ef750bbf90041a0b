import { parseCoordinates } from '@shotline/core/geo/coordinates';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { SelectField } from '@/components/form/fields';
import { formatDistance } from '@/features/map/formatDistance';
import { PositionField } from '@/features/map/PositionField';
import { COUNTRY_CHOICES } from '@/lib/countryChoices';
import { joinDetails } from '@/lib/textFormat';
import { showToast } from '@/stores/feedbackStore';
import { useUnitSystem } from '@/stores/preferenceStore';
import { SITE_TYPE_ICONS } from './siteTypes';
import { useNearbySites } from './useSites';

const NEARBY_DEBOUNCE_MS = 300;
const NEARBY_MARKER_COUNT = 20;
const NEARBY_CHIP_COUNT = 3;

/** The position and country fields, with the sites around the pin. */
export const SitePositionCard = memo(function SitePositionCard({
  siteId,
  positionText,
}: {
  siteId: string;
  positionText: string;
}): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const [debouncedText] = useDebounce(positionText, NEARBY_DEBOUNCE_MS);
  const markers = useNearbySites(parseCoordinates(debouncedText).coordinates, siteId, NEARBY_MARKER_COUNT).map(
    ({ id, name, type, lat, lng, distanceKm }) => {
      const label = joinDetails([name, formatDistance(distanceKm ?? 0, unitSystem)]);
      return { id, lat, lng, label, icon: SITE_TYPE_ICONS[type], onPress: () => showToast(label) };
    },
  );
  return (
    <Card title={t('sites.position')}>
      <PositionField label={t('siteEditor.coordinates')} markers={markers} />
      {markers.length > 0 && (
        <Field label={t('siteEditor.nearby')}>
          <ChipRow>
            {markers.slice(0, NEARBY_CHIP_COUNT).map(({ id, label, icon }) => (
              <Chip key={id} tone="info" label={label} icon={icon} />
            ))}
          </ChipRow>
        </Field>
      )}
      <SelectField name="countryCode" label={t('sites.fields.countryCode')} choices={COUNTRY_CHOICES} />
    </Card>
  );
});
