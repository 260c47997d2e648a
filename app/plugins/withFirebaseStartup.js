const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

/**
 * Inserts `FirebaseApp.configure()` into AppDelegate.swift. The plugin of
 * React Native Firebase 26 finds no anchor in Expo SDK 58's template.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegate.modResults.contents,
      newSrc: "    FirebaseApp.configure()",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: "clausemark-firebase-startup",
      comment: "//",
    }).contents;
    return appDelegate;
  });
