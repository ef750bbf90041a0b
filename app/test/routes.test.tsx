import { launchApp, layOutMaps, SAMPLE_SCREENS } from './support/launchApp';
import { screen, waitFor } from '@testing-library/react-native';
import NativeMapView from 'react-native-maps';
import { routeContext } from '@/routeContext';

test('the screen catalog covers every route file', () => {
  const routes = routeContext
    .keys()
    .filter((fileName) => !fileName.includes('_layout'))
    .map((fileName) => fileName.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  expect([...new Set(SAMPLE_SCREENS.map(({ route }) => route))].sort()).toEqual(routes.sort());
});

test.each(SAMPLE_SCREENS)('$name renders its content', async ({ memberName, path, expectedText }) => {
  await launchApp(memberName, path);
  await screen.findAllByText(expectedText, { exact: false });
  const mapCount = layOutMaps();
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(NativeMapView).length).toBe(mapCount));
  screen.unmount();
});
