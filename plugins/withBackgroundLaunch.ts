import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';
import { withLaunchCode } from './withLaunchCode';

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
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withInfoPlist(withLaunchCode(config, START_REACT_HOST), (modConfig) => {
    // expo-task-manager adds the `fetch` mode, which the app does not use.
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });

export default withBackgroundLaunch;
