const { hasFirebase } = require("./plugins/firebaseFiles");

const unlinked = { platforms: { android: null, ios: null } };

// Firebase's native code is autolinked even without its config plugin.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : {
        "@react-native-firebase/app": unlinked,
        "@react-native-firebase/crashlytics": unlinked,
      },
};
