import { execFileSync } from "node:child_process"
import { existsSync, readFileSync } from "node:fs"

import { dependencies, version } from "../package.json"

interface XmlElement {
  $: Record<string, string>
  _?: string
}

/** Applies every config plugin in memory, which needs no platform SDK. */
function introspectConfig(androidMapsKey?: string) {
  const json = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      encoding: "utf8",
      env: {
        ...process.env,
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        GOOGLE_MAPS_ANDROID_API_KEY: androidMapsKey,
      },
    },
  )
  const { _internal: internal, ...config } = JSON.parse(json)
  const { ios, android } = internal.modResults
  const { manifest } = android.manifest
  const [application] = manifest.application
  return { config, infoPlist: ios.infoPlist, android, manifest, application }
}

function findElement(elements: XmlElement[], name: string) {
  return elements.find(({ $ }) => ($["android:name"] ?? $.name) === name)
}

/** Gradle merges these into the app's manifest, and introspection does not list them. */
function readLibraryPermissions() {
  return Object.keys(dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => readFileSync(path, "utf8").match(/android\.permission\.\w+/g) ?? [])
}

function getMergedPermissions(elements: XmlElement[]) {
  const appPermissions = elements.map(({ $ }) => String($["android:name"]))
  return [...new Set([...appPermissions, ...readLibraryPermissions()])]
    .filter((name) => findElement(elements, name)?.$["tools:node"] !== "remove")
    .sort()
}

const { config, infoPlist, android, manifest, application } = introspectConfig()

it("identifies the app to both stores", () => {
  expect(config).toMatchObject({
    name: "Clerestory",
    version,
    ios: { bundleIdentifier: "app.clerestory.guide" },
    android: { package: "app.clerestory.guide" },
  })
})

describe("images", () => {
  const splashScreen = Object.fromEntries(config.plugins)["expo-splash-screen"]

  it.each([
    ["icon", config.icon],
    ["adaptive icon", config.android.adaptiveIcon.foregroundImage],
    ["monochrome icon", config.android.adaptiveIcon.monochromeImage],
    ["light splash screen", splashScreen.image],
    ["dark splash screen", splashScreen.dark.image],
  ])("has a file for the %s", (_imageName, path) => {
    expect(existsSync(path)).toBe(true)
  })
})

describe("iOS", () => {
  const USAGE_KEYS = [
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]
  // A build phase of expo-dev-client removes this key from release builds, unless it is reworded.
  const DEBUG_USAGE_KEY = "NSLocalNetworkUsageDescription"

  it("declares only the expected permissions", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"))

    expect(new Set(usageKeys)).toEqual(new Set([...USAGE_KEYS, DEBUG_USAGE_KEY]))
  })

  it.each(USAGE_KEYS)("replaces the default text of %s", (key) => {
    expect(infoPlist[key]).toMatch(/^Clerestory [a-z ]+\.$/)
  })

  it("keeps the local network permission out of release builds", () => {
    expect(infoPlist[DEBUG_USAGE_KEY]).toContain("Expo Dev Launcher")
  })
})

describe("Android", () => {
  it("declares only the expected permissions", () => {
    expect(getMergedPermissions(manifest["uses-permission"])).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ])
  })

  it("turns cloud backup off", () => {
    expect(application.$["android:allowBackup"]).toBe("false")
  })

  it("gives system controls the accent colors of global.css", () => {
    const expectedColors = readFileSync("global.css", "utf8").match(/(?<=--color-accent: )#\w+/g)

    const accentColors = [android.colors, android.colorsNight].map(
      ({ resources }) => findElement(resources.color, "colorAccent")?._,
    )

    expect(accentColors).toEqual(expectedColors)
  })
})

describe.each([
  { variable: "test-key", expectedKey: "test-key", expectedFlag: true },
  { variable: "", expectedKey: undefined, expectedFlag: false },
  { variable: undefined, expectedKey: undefined, expectedFlag: false },
])("with GOOGLE_MAPS_ANDROID_API_KEY=$variable", ({ variable, expectedKey, expectedFlag }) => {
  const build = introspectConfig(variable)

  it(`sets the manifest's Maps key to ${expectedKey}`, () => {
    const element = findElement(build.application["meta-data"], "com.google.android.geo.API_KEY")

    expect(element?.$["android:value"]).toBe(expectedKey)
  })

  it(`sets hasAndroidMapsKey to ${expectedFlag}`, () => {
    expect(build.config.extra.hasAndroidMapsKey).toBe(expectedFlag)
  })
})
