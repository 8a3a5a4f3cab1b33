const ES_MODULES =
  '@?react-native[^/]*|@react-navigation|@shopify|lucide-react-native|uuid|@dr.pogodin|mobx[^/]*|@tanstack|standard-navigation';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test'],
  setupFiles: ['./test/device.ts', './test/network.ts'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES})/)`],
  // Only to end a test that hangs: none is judged on its speed.
  testTimeout: 120_000,
};
