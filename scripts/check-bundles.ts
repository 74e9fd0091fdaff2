import { readFileSync, statSync } from "node:fs"
import path from "node:path"

const EXPORT_DIRECTORY = "dist"
const PLATFORMS = ["ios", "android"] as const
const BUNDLE_LIMIT_BYTES = 7_500_000

/** A source map lists each path from the project root, with a leading slash. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|\/node_modules\/(sql\.js|react-native-web)\//

type Platform = (typeof PLATFORMS)[number]

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, "utf8"))
}

function formatMegabytes(byteLength: number): string {
  return `${(byteLength / 1_000_000).toFixed(2)} MB`
}

function reportFailure(message: string): void {
  console.error(message)
  process.exitCode = 1
}

/** Checks the output of `expo export --source-maps` for `platform`. */
function checkBundle(platform: Platform): void {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(EXPORT_DIRECTORY, "metadata.json"))
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle)
  const byteLength = statSync(bundlePath).size
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`)

  console.log(`${platform}: ${formatMegabytes(byteLength)} from ${sources.length} source files`)
  if (byteLength >= BUNDLE_LIMIT_BYTES) {
    reportFailure(`${platform}: the bundle must stay under ${formatMegabytes(BUNDLE_LIMIT_BYTES)}`)
  }
  for (const source of sources) {
    if (DEVELOPMENT_SOURCE_PATTERN.test(source)) {
      reportFailure(`${platform}: the bundle contains the development-only source ${source}`)
    }
  }
}

PLATFORMS.forEach(checkBundle)
