import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-sqlite', () => require('./sqliteMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-contacts', () => ({ Contact: { presentPicker: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

jest.mock('@/adapters/device/mapAssetStore', () => ({
  mapAssetStore: {
    ...jest.requireActual('@/adapters/device/mapAssetStore').mapAssetStore,
    readAsset: async (filePath) => new Uint8Array(require('node:fs').readFileSync(filePath)),
  },
}));

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  class MapView extends Component {
    animateToRegion = jest.fn();
    getCamera = jest.fn();
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
    UrlTile: 'UrlTile',
  };
});
