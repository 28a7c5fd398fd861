const ES_MODULE_PACKAGES =
  '@formatjs|intl-messageformat|is-network-error|p-retry|uuid';
const REACT_NATIVE_PACKAGES =
  '@?react-native|@formatjs|intl-messageformat|lucide-react-native|react-error-boundary|@react-navigation|@notifee|@reduxjs|@shopify|immer|react-redux';

const createNodeProject = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES})`],
});

module.exports = {
  testTimeout: 60000,
  // Each worker holds its own connection pools, and MySQL allows 151 by default.
  maxWorkers: 3,
  projects: [
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/__tests__/{adapters,components,hooks,index,screens}/**/*.test.js',
      ],
      modulePathIgnorePatterns: ['<rootDir>/.cache/'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!${REACT_NATIVE_PACKAGES})`],
    },
    createNodeProject('node', [
      '<rootDir>/__tests__/{application,dev,domain,i18n,server}/**/*.test.js',
    ]),
    createNodeProject('faults', ['<rootDir>/test/faults/**/*.test.js']),
    createNodeProject('kannel', ['<rootDir>/test/kannel/**/*.test.js']),
  ],
};
