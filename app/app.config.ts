import type { ExpoConfig } from "expo/config";

import englishLocale from "./assets/locales/en.json";
import { version } from "./package.json";
import { firebaseFiles, hasFirebase } from "./plugins/firebaseFiles";

const profiles = {
  development: { name: "Clausemark Dev", idSuffix: ".dev", allowsHttp: true },
  preview: {
    name: "Clausemark Preview",
    idSuffix: ".preview",
    allowsHttp: true,
  },
  production: { name: "Clausemark", idSuffix: "", allowsHttp: false },
};

type Profile = (typeof profiles)[keyof typeof profiles];

function readProfile(): Profile {
  const profileName = process.env.APP_PROFILE ?? "development";
  const profile = new Map(Object.entries(profiles)).get(profileName);
  if (!profile) {
    throw new Error(
      `APP_PROFILE must be development, preview or production, got "${profileName}".`,
    );
  }
  return profile;
}

function readApiUrl(profile: Profile): string {
  const defaultUrl =
    profile === profiles.development ? "http://localhost:8080" : "";
  const apiUrl = process.env.API_URL ?? defaultUrl;
  const protocols = profile.allowsHttp ? ["https:", "http:"] : ["https:"];
  if (!protocols.includes(URL.parse(apiUrl)?.protocol ?? "")) {
    throw new Error(
      `API_URL must start with ${protocols.map((protocol) => `${protocol}//`).join(" or ")}, got "${apiUrl}".`,
    );
  }
  return apiUrl;
}

/** Expo's packages declare these, but Android's photo picker needs none. */
const storagePermissions = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const firebasePlugins = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  "./plugins/withFirebaseStartup",
];

export default function createConfig(): ExpoConfig {
  const profile = readProfile();
  const applicationId = `app.clausemark${profile.idSuffix}`;

  return {
    name: profile.name,
    slug: "clausemark",
    version,
    platforms: ["ios", "android"],
    orientation: "default",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    locales: {
      en: "./assets/locales/en.json",
      es: "./assets/locales/es.json",
    },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: "1",
      supportsTablet: true,
      googleServicesFile: hasFirebase ? firebaseFiles.ios : undefined,
      infoPlist: {
        ...englishLocale.ios,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: profile.allowsHttp,
        },
      },
    },
    android: {
      package: applicationId,
      versionCode: 1,
      // A restored database is unreadable: its key never leaves the Keystore.
      allowBackup: false,
      blockedPermissions: [
        ...storagePermissions,
        // Only the development menu draws over other apps.
        ...(profile === profiles.development
          ? []
          : ["android.permission.SYSTEM_ALERT_WINDOW"]),
      ],
      googleServicesFile: hasFirebase ? firebaseFiles.android : undefined,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: "#6d28d9",
      },
    },
    plugins: [
      ["expo-audio", { enableBackgroundPlayback: false }],
      [
        "expo-build-properties",
        {
          android: { usesCleartextTraffic: profile.allowsHttp },
          ios: hasFirebase ? { useFrameworks: "dynamic" } : {},
        },
      ],
      ["expo-camera", { barcodeScannerEnabled: false }],
      [
        "expo-dev-client",
        { addGeneratedScheme: profile === profiles.development },
      ],
      "expo-image-picker",
      ["expo-localization", { supportedLocales: ["en", "es"] }],
      [
        "expo-media-library",
        { savePhotosPermission: false, granularPermissions: [] },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: "./assets/splash.png",
          imageWidth: 120,
          backgroundColor: "#f8fafc",
          dark: { backgroundColor: "#0f172a" },
        },
      ],
      ["expo-sqlite", { useSQLCipher: true }],
      ...(hasFirebase ? firebasePlugins : []),
    ],
    extra: { apiUrl: readApiUrl(profile), hasFirebase },
  };
}
