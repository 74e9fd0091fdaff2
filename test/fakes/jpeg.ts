import { randomUUID } from "node:crypto"
import { writeFileSync } from "node:fs"
import path from "node:path"
import { pathToFileURL } from "node:url"

import { createTemporaryDirectory } from "@test/temporary-directory"

/** JPEG start and end markers around `content`, which is all that the app inspects. */
export function createJpegBytes(content: string) {
  return Buffer.concat([Buffer.from([0xff, 0xd8]), Buffer.from(content), Buffer.from([0xff, 0xd9])])
}

/** Writes a JPEG file outside the app's directories and returns its URI. */
export function createJpegFile(content: string = randomUUID()) {
  const filePath = path.join(createTemporaryDirectory(), "image.jpg")
  writeFileSync(filePath, createJpegBytes(content))
  return pathToFileURL(filePath).href
}
