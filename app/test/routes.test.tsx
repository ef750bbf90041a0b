import { launchApp, layOutMaps, SAMPLE_SCREENS } from './support/launchApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import NativeMapView from 'react-native-maps';
import { routeContext } from '@/routeContext';

function setFontScale(fontScale: number) {
  const metrics = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}

test('the screen catalog covers every route file', () => {
  const routes = routeContext
    .keys()
    .filter((fileName) => !fileName.includes('_layout'))
    .map((fileName) => fileName.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  expect([...new Set(SAMPLE_SCREENS.map(({ route }) => route))].sort()).toEqual(routes.sort());
});

test.each(SAMPLE_SCREENS)('$name renders at font scales 1 and 2', async ({ memberName, path, expectedText }) => {
  setFontScale(1);
  await launchApp(memberName, path);
  await screen.findAllByText(expectedText, { exact: false });
  const mapCount = layOutMaps();
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(NativeMapView).length).toBe(mapCount));
  act(() => setFontScale(2));
  await screen.findAllByText(expectedText, { exact: false });
  screen.unmount();
});
