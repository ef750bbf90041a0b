import { launchApp, relaunchApp, SAMPLE_MEMBERS } from './support/launchApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { resizePhoto } from '@/features/photos/resizePhoto';
import { getDraftStorageKey } from '@/stores/accountStorage';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  // The process ends before the camera returns.
  launchCameraAsync: jest.fn(() => new Promise(() => undefined)),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('@/features/photos/resizePhoto', () => ({ resizePhoto: jest.fn(async () => ({})) }));
jest.mock('@/sync/localPhotos', () => ({
  ...jest.requireActual('@/sync/localPhotos'),
  addLocalPhoto: async () => ({ storageKey: require('node:crypto').randomUUID(), width: 64, height: 48 }),
}));

const CAMERA_FILE_URI = 'file:///cache/camera.jpg';

async function openCameraInDiveEditor() {
  jest.clearAllMocks();
  await launchApp('diver', '/dives/new');
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Octopus');
  fireEvent.press(screen.getByLabelText('Add photo'));
  fireEvent.press(await screen.findByText('Take a photo'));
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue({ assets: [{ uri: CAMERA_FILE_URI }] });
}

test('a photo taken while the app was killed is added once to the draft that opened the camera', async () => {
  await openCameraInDiveEditor();
  for (let restartCount = 0; restartCount < 2; restartCount++) {
    await relaunchApp('diver', '/dives/new');
    await screen.findByLabelText('Photo 1');
    await waitFor(async () => {
      const draft = await AsyncStorage.getItem(getDraftStorageKey(SAMPLE_MEMBERS.diver.account.id, 'dive/new/'));
      expect(JSON.parse(draft)).toMatchObject({ notes: 'Octopus', photos: [{ width: 64 }] });
    });
  }
  expect(jest.mocked(resizePhoto).mock.calls).toMatchObject([[{ uri: CAMERA_FILE_URI }]]);
});

test.each([
  ['another form', 'diver', '/posts/new'],
  ['the same form of another account', 'pro', '/dives/new'],
])('the photo is not added to %s', async (_name, memberName, path) => {
  await openCameraInDiveEditor();
  await relaunchApp(memberName, path);
  await screen.findByLabelText('Add photo');
  await relaunchApp('diver', '/dives/new');
  await screen.findByLabelText('Photo 1');
  expect(ImagePicker.getPendingResultAsync).toHaveBeenCalledTimes(1);
});
