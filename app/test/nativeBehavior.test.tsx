import { launchApp, layOutMaps } from './support/launchApp';
import * as Sentry from '@sentry/react-native';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, BackHandler, Platform, StyleSheet } from 'react-native';
import NativeMapView, { Polygon, UrlTile } from 'react-native-maps';
import { COLORS } from '@/theme/tokens';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const BUDDY_SEARCH_LABEL = 'Search divers or type a name';
const entryAppStateListeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);

async function openBuddyPicker() {
  await launchApp('diver', '/dives/new');
  fireEvent.press(await screen.findByLabelText('Find buddies'));
  return screen.findByLabelText(BUDDY_SEARCH_LABEL);
}

function listBackgroundColors() {
  return screen.UNSAFE_getAllByType('View').map((view) => StyleSheet.flatten(view.props.style)?.backgroundColor);
}

test('the entry starts Sentry without breadcrumbs', () => {
  expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ sendDefaultPii: false, maxBreadcrumbs: 0 }));
});

test('the splash screen stays until the session is restored', async () => {
  jest.mocked(SplashScreen.hide).mockClear();
  await launchApp(null, '/');
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await screen.findByText('Create account');
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('query focus follows the app state', () => {
  const focusStates = ['inactive', 'background', 'active'].map((appState) => {
    for (const listener of entryAppStateListeners) listener(appState);
    return focusManager.isFocused();
  });
  expect(focusStates).toEqual([true, false, true]);
});

test('a forced theme reaches class names and the native appearance', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchApp('diver', '/settings');
  const darkChoice = await screen.findByText('Dark');
  expect(screen.getByText('Settings')).toHaveStyle({ fontFamily: 'Inter_600SemiBold', fontSize: 18 });
  expect(listBackgroundColors()).toContain(COLORS.light.background);
  fireEvent.press(darkChoice);
  expect(listBackgroundColors()).toContain(COLORS.dark.surface);
  expect(listBackgroundColors()).not.toContain(COLORS.light.background);
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('an overlay hides its screen from screen readers until the back button or escape gesture closes it', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const searchInput = await openBuddyPicker();
  expect(screen.queryByText('Save dive')).not.toBeOnTheScreen();
  if (Platform.OS === 'android') act(() => void addBackListener.mock.lastCall[1]());
  else fireEvent(searchInput, 'accessibilityEscape');
  expect(screen.queryByLabelText(BUDDY_SEARCH_LABEL)).not.toBeOnTheScreen();
  expect(screen.getByText('Save dive')).toBeOnTheScreen();
});

test('navigation closes an open overlay', async () => {
  await openBuddyPicker();
  act(() => router.push('/settings/about'));
  await screen.findByText('GeoNames', { exact: false });
  expect(screen.queryByLabelText(BUDDY_SEARCH_LABEL)).not.toBeOnTheScreen();
});

test('the map converts presses, camera moves and regions, also across the antimeridian', async () => {
  await launchApp('diver', '/sites/new');
  await screen.findByText('Save site');
  layOutMaps({ width: 512, height: 300 });
  const map = await waitFor(() => screen.UNSAFE_getByType(NativeMapView));
  expect(screen.UNSAFE_getByType(UrlTile).props.tileCachePath).toMatch(/^\/.+\/map-tiles\/light\/$/);

  const taveuni = { latitude: -16.8, longitude: 179.9 };
  map.instance.getCamera.mockResolvedValue({ center: taveuni });
  const longitudeDelta = 720 / 2 ** 10;
  fireEvent(map, 'regionChangeComplete', {
    ...taveuni,
    longitudeDelta: Platform.OS === 'android' ? longitudeDelta - 360 : longitudeDelta,
  });
  await waitFor(() => expect(screen.getByLabelText('Fiji', { exact: false })).toBeOnTheScreen());
  expect(screen.UNSAFE_getAllByType(Polygon).length).toBeGreaterThan(1);

  fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(map.instance.animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({ ...taveuni, longitudeDelta: longitudeDelta / 2 }),
  );

  fireEvent.press(map, { nativeEvent: { coordinate: taveuni } });
  expect(await screen.findByDisplayValue('-16.8, 179.9')).toBeOnTheScreen();
});
