const path = require('node:path');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
/** Dependencies of msw that ship only ES modules. */
const ESM_PACKAGES = ['@open-draft', 'rettime', 'until-async'];

/** Returns the `ios` and `android` Jest projects. `setupFile` runs after the shared setup. */
function createPlatformProjects(options) {
  return [
    createProject('ios', iosPreset, options),
    createProject('android', androidPreset, options),
  ];
}

function createProject(platform, { watchPlugins, ...preset }, { testMatch, setupFile }) {
  const [, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const transformer = [require.resolve('./babelTransformer'), babelOptions];
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    // Names the cache directory.
    id: `tickerlight-${platform}`,
    displayName: platform,
    rootDir: path.resolve(__dirname, '../../..'),
    roots: ['src', 'dev', '__tests__', 'e2e'].map((directory) => `<rootDir>/${directory}`),
    testMatch,
    testEnvironment: require.resolve('./NodeFetchEnvironment'),
    transform: { ...preset.transform, [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `${packagePattern}(?!.*(${ESM_PACKAGES.join('|')})/)`,
      ...otherPatterns,
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      require.resolve('./restoreNodeFetch.ts'),
      require.resolve('./mockNativeModules.ts'),
      require.resolve('./setUpTestLifecycle.ts'),
      setupFile,
    ],
  };
}

module.exports = { createPlatformProjects };
