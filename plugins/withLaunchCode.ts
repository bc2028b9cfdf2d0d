import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const LAUNCH_RETURN_STATEMENT =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

/** Inserts `swiftCode` before the last statement of the app delegate's launch method. */
export const withLaunchCode: ConfigPlugin<string> = (config, swiftCode) =>
  withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    if (appDelegate.contents.includes(swiftCode)) return modConfig;
    if (!appDelegate.contents.includes(LAUNCH_RETURN_STATEMENT)) {
      throw new Error(`${appDelegate.path} does not contain "${LAUNCH_RETURN_STATEMENT.trim()}"`);
    }
    appDelegate.contents = appDelegate.contents.replace(
      LAUNCH_RETURN_STATEMENT,
      (statement) => `${swiftCode}\n${statement}`,
    );
    return modConfig;
  });
