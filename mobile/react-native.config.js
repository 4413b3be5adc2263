const hasFirebaseFiles = process.env.GOOGLE_SERVICES_JSON && process.env.GOOGLE_SERVICE_INFO_PLIST;
const unlinked = { platforms: { android: null, ios: null } };

// Without the files, `app.config.ts` omits the Firebase plugins that its iOS build depends on.
module.exports = {
  dependencies: hasFirebaseFiles
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
