import type { ExpoConfig } from "expo/config"
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from "expo/config-plugins"

import { version } from "./package.json"

const APPLICATION_ID = "app.clerestory.guide"

/** The values of --color-accent in global.css. */
const ACCENT_COLORS = { light: "#9e3b26", dark: "#e8836a" }

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY

const PHOTOS_PERMISSION = "Clerestory adds the photos you choose to your visits."

/** Colors Android's date dialog and text selection handles, which are teal by default. */
function withAndroidAccentColor(baseConfig: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig
  const name = "colorAccent"
  const lightConfig = withAndroidColors(baseConfig, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value: ACCENT_COLORS.light }),
  }))
  const darkConfig = withAndroidColorsNight(lightConfig, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value: ACCENT_COLORS.dark }),
  }))
  return withAndroidStyles(darkConfig, (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    }),
  }))
}

const config: ExpoConfig = {
  name: "Clerestory",
  slug: "clerestory",
  description: "A field guide to Frank Lloyd Wright",
  version,
  // The web platform serves the development preview only.
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: ACCENT_COLORS.light,
  icon: "./assets/images/app/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/app/adaptive-foreground.png",
      monochromeImage: "./assets/images/app/adaptive-monochrome.png",
      backgroundColor: ACCENT_COLORS.light,
    },
    // Expo's template and libraries declare these, and no feature of the app needs them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_AUDIO",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.READ_MEDIA_VIDEO",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/images/app/splash-light.png",
        imageWidth: 240,
        backgroundColor: "#ffffff",
        dark: { image: "./assets/images/app/splash-dark.png", backgroundColor: "#121212" },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Clerestory uses your location to show which sites are near you.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links CoreMotion, and App Store Connect rejects a build without this string.
        motionUsagePermission: "Clerestory does not use your motion activity.",
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Clerestory uses the camera to add photos to your visits.",
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission: PHOTOS_PERMISSION,
        savePhotosPermission: "Clerestory saves the cards you create to your photo library.",
        granularPermissions: [],
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey }],
  ],
  experiments: { reactCompiler: true },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
}

export default withAndroidAccentColor(config)
