import type { Adapters } from '../types';
import { contactsProvider } from './contactsProvider';
import { createCrashReporter } from './crashReporter';
import { DateTimeInput } from './DateTimeInput';
import { mapAssetStore } from './mapAssetStore';
import { MapView } from './MapView';
import { photoFileStore } from './photoFileStore';
import { photoPicker } from './photoPicker';
import { createRecordStore } from './recordStore';
import { shareProvider } from './shareProvider';
import { tokenStore } from './tokenStore';

export function createDeviceAdapters(sentryDsn: string | undefined): Adapters {
  return {
    crashReporter: createCrashReporter(sentryDsn),
    recordStore: createRecordStore(),
    tokenStore,
    photoPicker,
    photoFileStore,
    contactsProvider,
    shareProvider,
    mapAssetStore,
    DateTimeInput,
    MapView,
  };
}
