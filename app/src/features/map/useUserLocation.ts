import { roundCoordinates } from '@shotline/core/geo/coordinates';
import type { Coordinates } from '@shotline/core/geo/types';
import * as Location from 'expo-location';
import { t } from 'i18next';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { showToast } from '@/stores/feedbackStore';

type LocationFailure = 'denied' | 'timedOut' | 'unavailable';

interface LocationState {
  position: Coordinates | null;
  failure: LocationFailure | null;
  isLocating: boolean;
  /** Epoch milliseconds of the last attempt to read the position. */
  readAt: number;
}

interface UserLocation extends Pick<LocationState, 'position' | 'isLocating'> {
  /** Member-facing text. Null while there is a position or permission has not been requested. */
  unavailableReason: string | null;
  /** Prompts for permission if needed, then reads a current position. Resolves to null on failure. */
  requestLocation(): Promise<Coordinates | null>;
}

const LOCATION_TIMEOUT_MS = 10_000;
const PASSIVE_READ = { maxAge: 5 * 60_000, accuracy: Location.Accuracy.Balanced };
const REQUESTED_READ = { maxAge: 10_000, requiredAccuracy: 50, accuracy: Location.Accuracy.High };

const INITIAL_STATE: LocationState = { position: null, failure: null, isLocating: false, readAt: 0 };

const useLocationStore = create<LocationState>(() => INITIAL_STATE);

async function readDevicePosition({ accuracy, ...lastKnownOptions }: typeof PASSIVE_READ): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync(lastKnownOptions)) ??
    (await Location.getCurrentPositionAsync({
      accuracy,
      mayShowUserSettingsDialog: accuracy === REQUESTED_READ.accuracy,
    }));
  return roundCoordinates({ lat: coords.latitude, lng: coords.longitude });
}

async function updatePosition(options: typeof PASSIVE_READ): Promise<void> {
  useLocationStore.setState({ isLocating: true, failure: null, readAt: Date.now() });
  // expo-location has no timeout option.
  const result = await new Promise<Coordinates | LocationFailure>((resolve) => {
    const timer = setTimeout(() => resolve('timedOut'), LOCATION_TIMEOUT_MS);
    void readDevicePosition(options)
      .then(resolve, () => resolve('unavailable'))
      .finally(() => clearTimeout(timer));
  });
  const outcome =
    typeof result === 'string' ? { position: null, failure: result } : { position: result, failure: null };
  useLocationStore.setState({ ...outcome, isLocating: false });
}

/** Resolves to whether permission is granted. Otherwise clears the position and stores the failure. */
async function checkPermission(getPermission: () => Promise<Location.LocationPermissionResponse>): Promise<boolean> {
  const permission = await getPermission().catch(() => null);
  if (permission?.status === Location.PermissionStatus.GRANTED) return true;
  const denial = permission?.status === Location.PermissionStatus.DENIED ? 'denied' : null;
  useLocationStore.setState({ ...INITIAL_STATE, failure: permission ? denial : 'unavailable' });
  return false;
}

async function refreshLocation(): Promise<void> {
  if (!(await checkPermission(Location.getForegroundPermissionsAsync))) return;
  if (Date.now() - useLocationStore.getState().readAt > PASSIVE_READ.maxAge) await updatePosition(PASSIVE_READ);
}

async function requestLocation(): Promise<Coordinates | null> {
  if (await checkPermission(Location.requestForegroundPermissionsAsync)) await updatePosition(REQUESTED_READ);
  return useLocationStore.getState().position;
}

/** Like `requestLocation`, and shows the reason for a failure in a toast. */
export async function requestLocationWithFeedback(): Promise<Coordinates | null> {
  const position = await requestLocation();
  if (!position) showToast(t(`map.locationFailures.${useLocationStore.getState().failure ?? 'denied'}`));
  return position;
}

/** The member's position. It is read without a prompt when permission was granted earlier. */
export function useUserLocation(): UserLocation {
  const { position, failure, isLocating } = useLocationStore();
  useEffect(() => {
    void refreshLocation();
    // The member can change the permission in the system settings.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refreshLocation());
    return () => subscription.remove();
  }, []);
  return { position, isLocating, requestLocation, unavailableReason: failure && t(`map.locationFailures.${failure}`) };
}

/** The position that useUserLocation last read. Makes no device call, so it suits list rows. */
export function useLastKnownPosition(): Coordinates | null {
  return useLocationStore((state) => state.position);
}
