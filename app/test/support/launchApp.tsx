import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as Linking from 'expo-linking';
import { Linking as NativeLinking } from 'react-native';
import { tokenStore } from '@/adapters/device/tokenStore';
import { MapCanvas } from '@/features/map/MapCanvas';
import { routeContext } from '@/routeContext';
import { usePreferenceStore } from '@/stores/preferenceStore';
import { useSessionStore } from '@/stores/sessionStore';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'shotline', extra: { apiUrl: JSON.parse(process.env.SAMPLE_SERVER).url } } },
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));
jest.mock('@/routeContext', () => ({
  routeContext: require('expo-router/internal/testing').requireContext(
    require('node:path').join(__dirname, '../../app'),
  ),
}));

configure({ asyncUtilTimeout: 60_000 });
// Transforms the screens outside of any test's timeout.
for (const fileName of routeContext.keys()) routeContext(fileName);

export const { members: SAMPLE_MEMBERS, screens: SAMPLE_SCREENS } = JSON.parse(process.env.SAMPLE_SERVER);
const [[App]] = jest.mocked(registerRootComponent).mock.calls;

async function renderApp(memberName: string | null, path: string) {
  // Responses and socket events of the real API cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferenceStore.setState(usePreferenceStore.getInitialState());
  if (memberName) {
    await AsyncStorage.setItem('session-account', JSON.stringify(SAMPLE_MEMBERS[memberName].account));
    await tokenStore.writeToken(SAMPLE_MEMBERS[memberName].token);
  }
  jest.mocked(Linking.getLinkingURL).mockReturnValue(`shotline:/${path}`);
  jest.mocked(NativeLinking.getInitialURL).mockResolvedValue(`shotline:/${path}`);
  render(<App />);
}

/** Starts the production entry from a shotline:// link. A null `memberName` starts it signed out. */
export async function launchApp(memberName: string | null, path: string) {
  await AsyncStorage.clear();
  await renderApp(memberName, path);
}

/** Like launchApp, but replaces the running app and keeps its storage. */
export async function relaunchApp(memberName: string, path: string) {
  screen.unmount();
  await renderApp(memberName, path);
}

/** Fires the layout event that each MapCanvas needs to mount its MapView. Returns the number of maps. */
export function layOutMaps(layout = { width: 400, height: 600 }) {
  const canvases = screen.UNSAFE_queryAllByType(MapCanvas);
  for (const canvas of canvases) {
    const [frame] = canvas.findAll((node) => node.props.onLayout !== undefined);
    fireEvent(frame, 'layout', { nativeEvent: { layout } });
  }
  return canvases.length;
}
