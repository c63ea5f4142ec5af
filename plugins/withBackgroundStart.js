const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)\n';

// Every launch looks like a background one at this point, so it waits to see whether a scene follows. A scene that
// connects later joins the running host. Debug builds are left out, because there the development launcher picks the bundle.
const START_WITHOUT_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration.default())
      }
    }
#endif

`;

/**
 * Under the scene life cycle Expo starts React Native only when a scene connects, and iOS connects none when it launches
 * the app for a reminder's Done or Snooze. This runs the entry file all the same, so that notifee can hand the press over.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(START_WITHOUT_SCENE)) return mod;
    if (!contents.includes(ANCHOR)) throw new Error('withBackgroundStart: AppDelegate.swift is not the one it knows.');
    mod.modResults.contents = contents.replace(ANCHOR, START_WITHOUT_SCENE + ANCHOR);
    return mod;
  });
