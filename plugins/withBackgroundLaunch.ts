import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withInfoPlist,
} from 'expo/config-plugins';

// A foreground launch connects its scene before the block runs, and the call then does nothing.
// `applicationState` cannot identify the launch: with scenes, it is always `.background` here.
// A debug build is excluded, because the development client chooses its bundle in the foreground.
const START_REACT_HOST = `
#if !DEBUG
    DispatchQueue.main.async {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: RCTBundleConfiguration.default(),
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }
#endif
`;

// React Native reads the color scheme when it starts, and afterwards only when a view in the
// foreground posts this notification. The first view can appear hours after a background launch.
const REFRESH_COLOR_SCHEME = `
  public override func applicationDidBecomeActive(_ application: UIApplication) {
    super.applicationDidBecomeActive(application)
    guard let traitCollection = window?.traitCollection else { return }
    NotificationCenter.default.post(
      name: Notification.Name("RCTUserInterfaceStyleDidChangeNotification"),
      object: nil,
      userInfo: ["traitCollection": traitCollection]
    )
  }
`;

/** Each `newSrc` is inserted after the line that matches its `anchor`. */
const INSERTIONS = [
  { tag: 'background-launch', newSrc: START_REACT_HOST, anchor: /reactNativeFactory = factory/ },
  { tag: 'color-scheme', newSrc: REFRESH_COLOR_SCHEME, anchor: /var reactNativeFactory:/ },
];

const withInsertions: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    for (const insertion of INSERTIONS) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        offset: 1,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });

/**
 * Runs JavaScript when iOS relaunches the app for a location event. Expo starts React Native when
 * a scene connects, and a background launch may connect none.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withInfoPlist(withInsertions(config), (modConfig) => {
    // expo-task-manager adds the `fetch` mode, which the app does not use.
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });

export default withBackgroundLaunch;
