import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { AppError } from '@/lib/errors';
import type { PhotoPicker, PickedPhoto } from '../types';

async function takePhoto(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_permission_denied', 'Camera permission was not granted');
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: 0.9 });
}

function toPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri }) => ({ uri, byteCount: new File(uri).size }));
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const result = await (source === 'camera'
      ? takePhoto()
      : ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        }));
    return toPickedPhotos(result);
  },
  async takePendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickedPhotos(result) : [];
  },
};
