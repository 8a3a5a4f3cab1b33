// The iPhone's native modules, and nothing of our own.
import 'intl-pluralrules';

jest.mock('react-native-mmkv', () => ({
  createMMKV: ({ id }) => {
    const store = (globalThis.disk.stores[id] ??= new Map());
    return {
      getString: (key) => store.get(key),
      set: (key, value) => {
        if (globalThis.disk.full) throw new Error('No space left on device');
        store.set(key, value);
      },
      remove: (key) => store.delete(key),
      getAllKeys: () => [...store.keys()],
    };
  },
}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }) => globalThis.keychain.get(service) ?? false,
  setGenericPassword: async (username, password, { service }) =>
    globalThis.keychain.set(service, { username, password }),
  resetGenericPassword: async ({ service }) => globalThis.keychain.delete(service),
}));

jest.mock('react-native/Libraries/Settings/Settings', () => ({
  __esModule: true,
  default: { get: () => ['en-GB'] },
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  get DocumentDirectoryPath() {
    return globalThis.disk.documents;
  },
  CachesDirectoryPath: '/caches',
  downloadFile: jest.fn(),
  mkdir: async () => undefined,
  exists: async (path) => globalThis.disk.files.has(path),
  unlink: async (path) => globalThis.disk.files.delete(path),
  moveFile: async (from, to) => {
    if (globalThis.disk.full || !globalThis.disk.files.delete(from)) throw new Error('Cannot move');
    globalThis.disk.files.add(to);
  },
}));

jest.mock('react-native-get-location', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

// Jest lays nothing out, so the list is told that its window is a phone's.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 393, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(600),
    measureFirstChildLayout: sized(600),
    measureItemLayout: sized(150),
  };
});
