import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { AppError } from '@/lib/errors';
import type { PhotoPicker } from '../types';

async function takePhoto(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_permission_denied', 'Camera permission was not granted');
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: 0.9 });
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const { assets } = await (source === 'camera'
      ? takePhoto()
      : ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        }));
    return (assets ?? []).map(({ uri }) => ({ uri, byteCount: new File(uri).size }));
  },
};
