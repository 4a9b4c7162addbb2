import { type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

import { insertBefore } from "./insertBefore";

const ANCHOR = "let delegate = ReactNativeDelegate()";
const CODE = `var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(backupValues)

    `;

/** iOS backs up the document directory, which holds the cache and files. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.contents = insertBefore(modResults.contents, ANCHOR, CODE);
    return modConfig;
  });

export default withIosBackupExclusion;
