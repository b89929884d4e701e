// These packages ship ES modules only, so Jest has to transform them as Metro does.
const ES_MODULE_PACKAGES = [
  '@exodus',
  '@formatjs',
  '@noble',
  '@scure',
  'age-encryption',
  'boolbase',
  'css-select',
  'css-what',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
  'marked',
  'nth-check',
  'yaml',
];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'lucide-react-native',
  'standard-navigation',
];

function createTransformOptions(platform, packages) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  };
  return {
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
      '\\.pack$': '<rootDir>/test/support/assetPackTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${packages.join('|')})`],
  };
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    ...createTransformOptions(platform, [...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
  };
}

// The npm scripts select tests by file name, not by project: Jest keeps one transform cache for each
// project, and would compile React Native again for every further one.
module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/support/PdfJsEnvironment.js',
      ...createTransformOptions('android', ES_MODULE_PACKAGES),
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
