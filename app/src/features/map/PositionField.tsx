import { formatCoordinates, parseCoordinates, roundCoordinates } from '@shotline/core/geo/coordinates';
import type { Coordinates } from '@shotline/core/geo/types';
import { useFormikContext } from 'formik';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { TextInput } from '@/components/TextInput';
import { useAccount } from '@/hooks/useAccount';
import { getFieldErrorText } from '@/lib/errorText';
import { getCountryCamera, NEARBY_ZOOM } from './cameras';
import { MapCanvas } from './MapCanvas';
import { formatPositionInput, type PositionValues } from './positionForm';
import { suggestCountryCode } from './suggestCountryCode';
import type { MapMarker } from './types';
import { useMapController } from './useMapController';
import { requestLocationWithFeedback, useUserLocation } from './useUserLocation';

interface PositionFieldProps {
  label: string;
  hint?: string;
  markers?: MapMarker[];
}

const PIN_ZOOM = 12;
const CAMERA_DEBOUNCE_MS = 300;

/** Sets `position`, and `countryCode` when the suggestion changes, so that a small move keeps a corrected country. */
function applyPosition(values: PositionValues, position: string): PositionValues {
  const [previousSuggestion, suggestion] = [values.position, position].map((text) => {
    const { coordinates } = parseCoordinates(text);
    return coordinates && suggestCountryCode(coordinates);
  });
  const keepsCountry = !suggestion || (values.countryCode && suggestion === previousSuggestion);
  return { ...values, position, countryCode: keepsCountry ? values.countryCode : suggestion };
}

/** Edits the enclosing Form's `position` text by pin, device position or typing. See positionForm.ts. */
export function PositionField({ label, hint, markers }: PositionFieldProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { values, errors, setValues } = useFormikContext<PositionValues>();
  const { position: userPosition, isLocating } = useUserLocation();
  const [isFocused, setIsFocused] = useState(false);
  const { coordinates, errorCode } = parseCoordinates(values.position);
  const initialCenter = coordinates ?? userPosition;
  const controller = useMapController(
    initialCenter
      ? { ...initialCenter, zoom: coordinates ? PIN_ZOOM : NEARBY_ZOOM }
      : getCountryCamera(values.countryCode || account.countryCode),
  );
  const showPosition = useDebouncedCallback((position: Coordinates | undefined) => {
    if (position) controller.moveCamera({ ...position, zoom: Math.max(controller.camera.zoom, PIN_ZOOM) });
  }, CAMERA_DEBOUNCE_MS);

  function setPositionText(text: string): void {
    showPosition.cancel();
    void setValues((currentValues) => applyPosition(currentValues, text));
  }

  function enterPositionText(text: string): void {
    setPositionText(text);
    showPosition(parseCoordinates(text).coordinates);
  }

  async function enterUserPosition(): Promise<void> {
    const position = await requestLocationWithFeedback();
    if (position) enterPositionText(formatPositionInput(position));
  }

  const parseErrorText =
    errorCode && values.position.trim() && !isFocused ? getFieldErrorText({ code: errorCode }) : undefined;
  const errorText = errors.position ?? parseErrorText;
  return (
    <View className="gap-3">
      <MapCanvas
        controller={controller}
        markers={markers}
        pinPosition={coordinates}
        onPress={(position) => setPositionText(formatPositionInput(roundCoordinates(position)))}
        className="h-72 rounded-input border border-border"
      />
      <Button
        variant="secondary"
        size="small"
        icon={LocateFixed}
        label={t('map.useMyPosition')}
        isLoading={isLocating}
        onPress={() => void enterUserPosition()}
      />
      <Field
        label={label}
        hint={hint ?? (coordinates ? formatCoordinates(coordinates) : t('map.positionHint'))}
        errorText={errorText}
      >
        <TextInput
          label={label}
          value={values.position}
          placeholder={t('map.positionExample')}
          error={errorText !== undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          onChangeText={enterPositionText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </Field>
    </View>
  );
}
