const path = require('node:path');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

/** Dependencies of msw that ship only ES modules. */
const ESM_PACKAGES = ['@open-draft', 'rettime', 'until-async'];

/** Returns one Jest project per platform. `setupFile` runs after the shared setup. */
function createPlatformProjects({ testMatch, setupFile }) {
  const presets = { ios: getIOSPreset(), android: getAndroidPreset() };

  return Object.entries(presets).map(([platform, { watchPlugins, ...preset }]) => {
    const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
    const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
    return {
      ...preset,
      displayName: platform,
      rootDir: path.resolve(__dirname, '../../..'),
      roots: ['src', 'dev', '__tests__', 'e2e'].map((directory) => `<rootDir>/${directory}`),
      testMatch,
      testEnvironment: require.resolve('./NodeFetchEnvironment'),
      transform: { ...preset.transform, '\\.mjs$': ['babel-jest', babelOptions] },
      transformIgnorePatterns: [
        `${packagePattern}(?!${ESM_PACKAGES.join('|')})(?!.*node_modules)`,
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
  });
}

module.exports = { createPlatformProjects };
