const ESM_PACKAGES = [
  '(@|jest-)?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@material',
  '@reduxjs',
  '@scure',
  '@texel',
  'image-dimensions',
  'immer',
  'qr/',
  'react-error-boundary',
  'react-redux',
  'redux',
  'reselect',
];

const project = (platform, testMatch) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // First, so that it wins over the preset's transform, which drops the asset's path.
  const transform = { '\\.(png|webp|jpg|ttf)$': '<rootDir>/tests/support/assetTransform.js', ...preset.transform };
  return {
    displayName: platform,
    haste: preset.haste,
    moduleFileExtensions: preset.moduleFileExtensions,
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/setup.js'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    resolver: '<rootDir>/tests/support/resolver.js',
    testMatch,
    transform,
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // It offers no entry for `require`.
      '^@texel/color$': '<rootDir>/node_modules/@texel/color/src/index.js',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/lib/module/index.js',
    },
    modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/'],
  };
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    project('ios', ['<rootDir>/tests/**/*.test.js']),
    project('android', ['<rootDir>/tests/phone/**/*.test.js']),
  ],
};
