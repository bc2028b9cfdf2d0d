import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withInfoPlist,
} from 'expo/config-plugins';

// A debug build is excluded, because the development client chooses its bundle in the foreground.
// `defer` runs after `super`, which is the order of a foreground launch.
const START_REACT_HOST = `
#if !DEBUG
    defer {
      if application.applicationState == .background {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: launchOptions,
          bundleConfiguration: RCTBundleConfiguration.default(),
          devMenuConfiguration: RCTDevMenuConfiguration.default()
        )
      }
    }
#endif
`;

/**
 * Runs JavaScript when iOS relaunches the app for a location event. Expo starts React Native when
 * a scene connects, and a background launch may connect none.
 */
const withReactHostStart: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'background-launch',
      src: modConfig.modResults.contents,
      newSrc: START_REACT_HOST,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });

const withBackgroundLaunch: ConfigPlugin = (config) =>
  withInfoPlist(withReactHostStart(config), (modConfig) => {
    // expo-task-manager adds the `fetch` mode, which the app does not use.
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });

export default withBackgroundLaunch;
