// These packages publish only ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  'd3-[^/]+',
  'flatbush',
  'flatqueue',
  'internmap',
  'lucide-react-native',
  'react-native[^/]*',
  'saxen',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/screens'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/screens/mockLibraries.js',
  ],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { configFile: require.resolve('./app/babel.config.cjs') },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // The first test of a run also pays for transforming lazily loaded modules.
  testTimeout: 120_000,
};
