const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfig = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

// The Crashlytics build phase fails the build without GoogleService-Info.plist.
const withoutCrashlyticsBuildPhase = {
  '@react-native-firebase/crashlytics': {
    platforms: { ios: { scriptPhases: [] } },
  },
};

module.exports = {
  dependencies: hasIosFirebaseConfig ? {} : withoutCrashlyticsBuildPhase,
};
