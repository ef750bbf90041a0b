import '@/locales/i18n';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Contacts from 'expo-contacts';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Formik } from 'formik';
import { Platform } from 'react-native';
import { contactsProvider } from '@/adapters/device/contactsProvider';
import { DateTimeInput } from '@/adapters/device/DateTimeInput';
import { photoFileStore } from '@/adapters/device/photoFileStore';
import { photoPicker } from '@/adapters/device/photoPicker';
import { NumberField } from '@/components/form/fields';
import { SearchInput } from '@/components/SearchInput';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

function createCacheFile(fileName) {
  const file = new File(Paths.cache, fileName);
  file.create({ intermediates: true });
  file.write('12345');
  return file;
}

test('the photo file store moves a file out of the cache and partitions it by account', async () => {
  await photoFileStore.saveFile('first', 'key', createCacheFile('resized.jpg').uri);
  const uri = await photoFileStore.getFileUri('first', 'key');
  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await photoFileStore.getUploadPart('first', 'key')).toEqual({ uri, name: 'key.jpg', type: 'image/jpeg' });
  expect(await photoFileStore.getUploadPart('second', 'key')).toBeNull();
  await photoFileStore.deleteAccountFiles('first');
  expect(await photoFileStore.getUploadPart('first', 'key')).toBeNull();
});

test('the photo picker reports file sizes, cancellation and a denied camera', async () => {
  const { uri } = createCacheFile('picked.heic');
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValueOnce({ assets: [{ uri }] })
    .mockResolvedValueOnce({ assets: null });
  expect(await photoPicker.pickPhotos('library', 3)).toEqual([{ uri, byteCount: 5 }]);
  expect(await photoPicker.pickPhotos('library', 3)).toEqual([]);
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  await expect(photoPicker.pickPhotos('camera', 1)).rejects.toMatchObject({ code: 'camera_permission_denied' });
});

test('the contacts provider returns only the name, after permission', async () => {
  jest
    .mocked(Contacts.requestPermissionsAsync)
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  jest.mocked(Contacts.Contact.presentPicker).mockResolvedValue({ getFullName: async () => 'Marta Vella' });
  await expect(contactsProvider.pickContactName()).rejects.toMatchObject({ code: 'contacts_permission_denied' });
  expect(await contactsProvider.pickContactName()).toBe('Marta Vella');
});

test('a contact outside limited access is reported as a denied permission', async () => {
  jest.mocked(Contacts.requestPermissionsAsync).mockResolvedValue({ granted: true, accessPrivileges: 'limited' });
  jest
    .mocked(Contacts.Contact.presentPicker)
    .mockResolvedValue({ getFullName: () => Promise.reject(new Error('Contact not found')) });
  await expect(contactsProvider.pickContactName()).rejects.toMatchObject({ code: 'contacts_permission_denied' });
});

test.each([
  ['date', '2026-08-09'],
  ['time', '02:30'],
])('the %s picker returns its wall-clock value unchanged', (mode, value) => {
  const handleChange = jest.fn();
  render(<DateTimeInput mode={mode} value={value} onChange={handleChange} accessibilityLabel="When" />);
  if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button'));
  const [pickerProps] = jest.mocked(Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall;
  pickerProps.onValueChange({}, pickerProps.value);
  expect(handleChange).toHaveBeenCalledWith(value);
});

test('a signed number field has a keypad with a minus key', () => {
  render(
    <Formik initialValues={{ waterTempC: '' }} onSubmit={jest.fn()}>
      <NumberField name="waterTempC" label="Water" isSigned />
    </Formik>,
  );
  expect(screen.getByLabelText('Water').props.keyboardType).toBe(
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
});

test('a search input keeps typed text until its value prop changes', () => {
  const props = { label: 'Search', onChangeText: jest.fn() };
  render(<SearchInput {...props} value="Ke" />);
  fireEvent.changeText(screen.getByLabelText('Search'), 'Ken');
  expect(screen.getByLabelText('Search')).toHaveProp('value', 'Ken');
  screen.rerender(<SearchInput {...props} value="" />);
  expect(screen.getByLabelText('Search')).toHaveProp('value', '');
});
