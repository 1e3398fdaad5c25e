const preset = require('@react-native/jest-preset');

const UNBUILT_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@sayem314',
  '@exodus',
  '@noble',
  '@rnmapbox',
  '@reduxjs',
  'brotli',
  'dfa',
  'fontkit',
  'immer',
  'linebreak',
  'pdfkit',
  'react-redux',
  'unicode-[^/]*',
  'uuid',
];

const project = (platform) => ({
  ...preset,
  displayName: platform,
  haste: { ...preset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: [...preset.setupFiles, '<rootDir>/test/device/setup.js'],
  transform: {
    // Named outright, so that it also covers rules/ and the hoisted packages.
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
    '\\.(png|jpg|ttf)$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer'),
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNBUILT_PACKAGES.join('|')}|@expo-google-fonts)/)`],
});

module.exports = {
  projects: ['android', 'ios'].map(project),
  testTimeout: 300_000,
  // A test spends about a third of its time waiting on the server or a timer.
  maxWorkers: '100%',
};
