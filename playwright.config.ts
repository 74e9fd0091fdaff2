import { existsSync } from "node:fs"
import path from "node:path"

import { defineConfig } from "@playwright/test"

const PORT = process.env.PREVIEW_PORT ?? "8081"
const BASE_URL = `http://localhost:${PORT}`
const INTERPRETER_FLAGS = "--no-opt --no-sparkplug --no-maglev --regexp-interpret-all"
const CHROMIUM_NAMES = ["chromium", "chromium-browser"]

function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? []
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  )
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate))
  if (chromiumPath === undefined) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.")
  }
  return chromiumPath
}

const executablePath = findChromium()

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/build-preview.ts",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: "line",
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Chicago",
    screenshot: "only-on-failure",
    actionTimeout: 30_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "capture-screenshots.ts", use: { deviceScaleFactor: 2 } },
    {
      name: "bench",
      testDir: "bench/screens",
      timeout: 300_000,
      testMatch: "measure-screens.ts",
      use: {
        // On a phone, springs run on the UI thread. Here they would count as JavaScript time.
        reducedMotion: "reduce",
        launchOptions: { executablePath, args: [`--js-flags=${INTERPRETER_FLAGS}`] },
      },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: BASE_URL,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
})
