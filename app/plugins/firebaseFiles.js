const { existsSync } = require("node:fs");
const path = require("node:path");

const firebaseFiles = {
  android: path.join(__dirname, "../google-services.json"),
  ios: path.join(__dirname, "../GoogleService-Info.plist"),
};

/** Crashlytics is built in only when both configuration files are present. */
const hasFirebase = Object.values(firebaseFiles).every(existsSync);

module.exports = { firebaseFiles, hasFirebase };
