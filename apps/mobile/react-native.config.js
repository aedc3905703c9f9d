require('tsx/cjs');

const { hasFirebaseFiles } = require('./config/firebaseFiles');

const UNLINKED = { platforms: { ios: null, android: null } };

// Firebase's native build steps need its configuration files, so it is linked only with them.
module.exports = {
  dependencies: hasFirebaseFiles(__dirname)
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
