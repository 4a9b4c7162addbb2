require("tsx/cjs");
const { findFirebaseFiles } = require("./config/firebaseFiles.ts");

const UNLINKED = { platforms: { ios: null, android: null } };

// Crashlytics' iOS build phase fails without the Firebase files, which a
// development build may lack.
module.exports = {
  dependencies: findFirebaseFiles(process.env.FIREBASE_DIRECTORY)
    ? {}
    : {
        "@react-native-firebase/app": UNLINKED,
        "@react-native-firebase/crashlytics": UNLINKED,
      },
};
