const UNLINKED = { platforms: { ios: null, android: null } };

// The development build reports errors to the console and has no Firebase configuration.
module.exports = {
  dependencies: {
    '@react-native-firebase/app': UNLINKED,
    '@react-native-firebase/crashlytics': UNLINKED,
  },
};
