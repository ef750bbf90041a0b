import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as Linking from 'expo-linking';
import { Linking as NativeLinking } from 'react-native';
import { tokenStore } from '@/adapters/device/tokenStore';
import { routeContext } from '@/routeContext';
import { useSessionStore } from '@/stores/sessionStore';
import '../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'shotline', extra: { apiUrl: JSON.parse(process.env.SAMPLE_SERVER).url } } },
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));
jest.mock('@/routeContext', () => ({
  routeContext: require('expo-router/internal/testing').requireContext(require('node:path').join(__dirname, '../app')),
}));

const { members, screens } = JSON.parse(process.env.SAMPLE_SERVER);
const [[App]] = jest.mocked(registerRootComponent).mock.calls;

/** Starts the production entry from a shotline:// link. */
async function launchApp(memberName, path) {
  await AsyncStorage.clear();
  useSessionStore.setState({ account: null, token: null });
  if (memberName) {
    await AsyncStorage.setItem('session-account', JSON.stringify(members[memberName].account));
    await tokenStore.writeToken(members[memberName].token);
  }
  jest.mocked(Linking.getLinkingURL).mockReturnValue(`shotline:/${path}`);
  jest.mocked(NativeLinking.getInitialURL).mockResolvedValue(`shotline:/${path}`);
  render(<App />);
}

test('the entry starts Sentry without breadcrumbs', () => {
  expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ sendDefaultPii: false, maxBreadcrumbs: 0 }));
});

test('the screen catalog covers every route file', () => {
  const routes = routeContext
    .keys()
    .filter((fileName) => !fileName.includes('_layout'))
    .map((fileName) => fileName.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  expect([...new Set(screens.map(({ route }) => route))].sort()).toEqual(routes.sort());
});

test.each(screens)('$route renders its content', async ({ memberName, path, expectedText }) => {
  jest.mocked(Sentry.captureException).mockClear();
  await launchApp(memberName, path);
  const matches = await screen.findAllByText(expectedText, { exact: false }, { timeout: 30_000 }).catch(() => []);
  expect(jest.mocked(Sentry.captureException).mock.calls.map(([error]) => error.stack)).toEqual([]);
  expect(matches.length).toBeGreaterThan(0);
});
