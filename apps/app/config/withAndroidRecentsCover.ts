import { type ConfigPlugin, withMainActivity } from "expo/config-plugins";

import { insertBefore } from "./insertBefore";

const ANCHOR = "super.onCreate(null)";
const CODE = `if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    }
    `;

/**
 * Android takes the app switcher's picture before JavaScript can draw a cover.
 * Unlike FLAG_SECURE, this setting still allows the user's own screenshots.
 */
const withAndroidRecentsCover: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.contents = insertBefore(modResults.contents, ANCHOR, CODE);
    return modConfig;
  });

export default withAndroidRecentsCover;
