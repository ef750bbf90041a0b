import Constants from 'expo-constants';
import { createDeviceAdapters } from '@/adapters/device';
import { registerApp } from '@/Root';

const { apiUrl, sentryDsn } = Constants.expoConfig?.extra as { apiUrl: string; sentryDsn?: string };

registerApp({ apiUrl, adapters: createDeviceAdapters(sentryDsn) });
