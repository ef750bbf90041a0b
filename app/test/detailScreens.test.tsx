import { launchApp, SAMPLE_MEMBERS, SAMPLE_SCREENS } from './support/launchApp';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import axios from 'axios';
import Constants from 'expo-constants';
import { Platform, RefreshControl } from 'react-native';
import { DetailBody } from '@/components/DetailBody';

function getRefreshControl() {
  return within(screen.UNSAFE_getByType(DetailBody)).UNSAFE_getByType(RefreshControl);
}

test("pull to refresh on a detail screen loads another member's new comment", async () => {
  const { path, expectedText } = SAMPLE_SCREENS.find(({ name }) => name === 'diver-posts-id');
  await launchApp('diver', path);
  await screen.findByText(expectedText, { exact: false });
  const refreshScreen = () => act(() => getRefreshControl().props.onRefresh());
  // The first refresh joins any fetch that is still running from the launch.
  refreshScreen();
  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));

  const text = `Comment from ${Platform.OS}`;
  await axios.post(
    `${Constants.expoConfig.extra.apiUrl}${path}/comments`,
    { text },
    { headers: { Authorization: `Bearer ${SAMPLE_MEMBERS.wayan.token}` } },
  );
  refreshScreen();
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
