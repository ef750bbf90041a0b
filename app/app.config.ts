import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { COLORS } from './src/theme/tokens';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.shotline';
const { API_URL = 'http://localhost:4000', APP_VARIANT, GOOGLE_MAPS_API_KEY, SENTRY_DSN } = process.env;

// socket.io would read a path as a namespace.
if (!/^https?:\/\/[^/?#\s]+\/?$/.test(API_URL))
  throw new Error(`API_URL must be an http(s) origin without a path; received "${API_URL}"`);
if (APP_VARIANT === 'production') {
  if (!API_URL.startsWith('https://')) throw new Error('API_URL must be an https:// URL when APP_VARIANT=production');
  if (!GOOGLE_MAPS_API_KEY) throw new Error('GOOGLE_MAPS_API_KEY is required when APP_VARIANT=production');
}

const config: ExpoConfig = {
  name: 'Shotline',
  slug: 'shotline',
  scheme: 'shotline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.WRITE_CONTACTS',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    '@sentry/react-native',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: COLORS.light.background,
        dark: { backgroundColor: COLORS.dark.background },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Shotline uses the photos you choose for your dives, listings, sites and profile.',
        cameraPermission: 'Shotline uses the camera when you take a photo for a dive, listing or message.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Shotline uses your position to show dive sites, centres and gear near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-contacts', { contactsPermission: 'Shotline reads the name of the contact you pick as a dive buddy.' }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  extra: { apiUrl: new URL(API_URL).origin, sentryDsn: SENTRY_DSN },
};

export default config;
