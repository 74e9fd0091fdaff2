import { readFileSync } from "node:fs"

import { openInstallation, readPortableData } from "@test/backups"
import { VERSION_1_DATA } from "@test/fixtures/version-1-data"

const TEXT = readFileSync("test/fixtures/version-1-backup.json", "utf8")
const PHOTO_BYTES = readFileSync("test/fixtures/version-1-photo.jpg")

const EXPECTED_DATA = {
  ...VERSION_1_DATA,
  drafts: [],
  visits: VERSION_1_DATA.visits.map((visit) => ({
    ...visit,
    photos: visit.photos.map(({ id }) => ({ id, bytes: PHOTO_BYTES })),
  })),
}

/** Rewrites every object in the fixture. */
function mapObjects(mapObject: (object: object) => object) {
  return JSON.stringify(
    JSON.parse(TEXT, (_key, value) =>
      typeof value === "object" && value && !Array.isArray(value) ? mapObject(value) : value,
    ),
  )
}

function reverseKeys(object: object) {
  return Object.fromEntries(Object.entries(object).toReversed())
}

function escapeCodeUnit(codeUnit: string) {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, "0")}`
}

it.each([
  ["as it was exported", TEXT],
  ["minified", JSON.stringify(JSON.parse(TEXT))],
  ["indented, with CRLF", JSON.stringify(JSON.parse(TEXT), null, "\t").replaceAll("\n", "\r\n")],
  ["with a byte order mark", `\uFEFF${TEXT}`],
  ["with its keys reversed", mapObjects(reverseKeys)],
  ["with unknown keys", mapObjects((object) => ({ constructor: [{ id: 1 }], ...object }))],
  ["with escaped slashes", TEXT.replaceAll("/", "\\/")],
  ["with escaped non-ASCII characters", TEXT.replaceAll(/[\u0080-\uFFFF]/g, escapeCodeUnit)],
])("imports the whole version 1 backup %s", async (_description, text) => {
  const { services, stores, importFile } = await openInstallation()

  await importFile(text)

  expect(await readPortableData(services)).toEqual(EXPECTED_DATA)
  expect(stores.settings.getState().lastSort).toBe("state")
})
