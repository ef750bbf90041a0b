import { openSettings } from 'expo-linking';
import { PermissionStatus, useForegroundPermissions } from 'expo-location';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useUserLocation } from '@/features/map/useUserLocation';
import { showToast } from '@/stores/feedbackStore';
import { SettingsRow } from './SettingsRow';

/** Shows the location permission. A press prompts for it the first time, and opens the system settings afterwards. */
export function LocationPermissionRow(): ReactNode {
  const { t } = useTranslation();
  const { requestLocation } = useUserLocation();
  const [permission, , refreshPermission] = useForegroundPermissions();
  const status = permission?.status ?? PermissionStatus.UNDETERMINED;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refreshPermission());
    return () => subscription.remove();
  }, [refreshPermission]);

  function changePermission(): void {
    const change =
      status === PermissionStatus.UNDETERMINED ? requestLocation().then(refreshPermission) : openSettings();
    change.catch(() => showToast(t('settings.location.openManually')));
  }

  return (
    <SettingsRow
      icon={MapPin}
      title={t('settings.location.title')}
      subtitle={t(`settings.location.${status}`)}
      onPress={changePermission}
    />
  );
}
