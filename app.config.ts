import type { ExpoConfig } from "expo/config"

import { version } from "./package.json"

const APPLICATION_ID = "app.clerestory.guide"

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY

const PHOTOS_PERMISSION = "Clerestory adds the photos you choose to your visits."

const config: ExpoConfig = {
  name: "Clerestory",
  slug: "clerestory",
  description: "A field guide to Frank Lloyd Wright",
  version,
  // The web platform serves the development preview only.
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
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
      backgroundColor: "#9e3b26",
    },
    blockedPermissions: [
      "android.permission.READ_MEDIA_AUDIO",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.READ_MEDIA_VIDEO",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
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

export default config
