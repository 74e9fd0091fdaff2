import { MAX_RECORD_COUNT, MAX_VALUE_LENGTH } from "@/backup/format"
import { StorageFullError } from "@/services/storage-full-error"
import { buildPhotos, buildVisit } from "@dev/scenarios/records"
import {
  buildBackupText,
  buildPhotoRecord,
  buildVisitRecord,
  listTemporaryFiles,
  openInstallation,
} from "@test/backups"
import { createJpegBytes } from "@test/fakes/jpeg"
import { listPhotoFiles } from "@test/stored-data"

const FORMAT = "clerestory-backup"
const SECTIONS = {
  visits: [buildVisitRecord({ notes: "Café" })],
  photos: [buildPhotoRecord("photo-1"), buildPhotoRecord("photo-2", { order: 1 })],
}
const VALID_TEXT = buildBackupText(SECTIONS)
const INVALID_VISITS = [{ stars: "five" }]

it.each([
  ["not-json", "plain text", "Dear diary"],
  ["not-json", "a photo", createJpegBytes("photo")],
  ["not-json", "a backup saved as UTF-16", Buffer.from(`\uFEFF${VALID_TEXT}`, "utf16le")],
  ["not-json", "a backup saved as Latin-1", Buffer.from(VALID_TEXT, "latin1")],
  ["truncated", "an empty file", ""],
  ["truncated", "a backup that ends inside a photo", VALID_TEXT.slice(0, -10)],
  ["other-format", "an array", "[1, 2]"],
  ["other-format", "an object without a format", '{"type":"FeatureCollection"}'],
  ["other-format", "another app's version 2", '{"schemaVersion":2,"format":"other-app"}'],
  ["other-format", "another app's visits", JSON.stringify({ visits: INVALID_VISITS })],
  ["nesting-too-deep", "65 levels", `{"format":"${FORMAT}","extra":${"[".repeat(64)}`],
])("gives the reason %s for %s", async (reason, _description, contents) => {
  const { stageFile } = await openInstallation()

  await expect(stageFile(contents)).rejects.toMatchObject({ reason })
})

it.each([
  ["first", { schemaVersion: 2, visits: INVALID_VISITS, format: FORMAT }],
  ["before the records", { format: FORMAT, schemaVersion: 2, visits: INVALID_VISITS }],
  ["last", { format: FORMAT, settings: 1, visits: INVALID_VISITS, schemaVersion: 2 }],
])("reports a newer version whose key comes %s", async (_description, members) => {
  const { stageFile } = await openInstallation()

  await expect(stageFile(JSON.stringify(members))).rejects.toMatchObject({
    reason: "newer-version",
  })
})

// Each text is also truncated, which would be the reason if it were read to its end.
it.each([
  ["other-format", `{"features":[${`"${"x".repeat(MAX_VALUE_LENGTH / 16)}",`.repeat(17)}`],
  ["too-many-records", `{"format":"${FORMAT}","extra":[${"0,".repeat(MAX_RECORD_COUNT + 1)}`],
  ["value-too-large", `{"format":"${FORMAT}","photos":["${"x".repeat(MAX_VALUE_LENGTH * 1.1)}`],
  ["invalid-value", `{"format":"${FORMAT}","schemaVersion":1,"visits":[{},`],
])("stops reading as soon as the reason %s is certain", async (reason, text) => {
  const { stageFile } = await openInstallation()

  await expect(stageFile(text)).rejects.toMatchObject({ reason })
})

it("leaves no file behind when a record after the photos is invalid", async () => {
  const { services, stageFile } = await openInstallation()

  await expect(stageFile(buildBackupText({ ...SECTIONS, trips: [{}] }))).rejects.toThrow("Trip 1")

  expect([...listPhotoFiles(services), ...listTemporaryFiles(services)]).toEqual([])
})

it.each([
  ["a copy of the file", 100],
  ["the photos and the database", 100_000],
])("rejects a backup when there is no space for %s", async (_description, availableBytes) => {
  const { services, stageFile } = await openInstallation()
  jest.spyOn(services.fileSystem, "getAvailableBytes").mockReturnValue(availableBytes)

  await expect(stageFile(VALID_TEXT)).rejects.toThrow(StorageFullError)
})

it("deletes the photo of an unchanged visit before it writes the next", async () => {
  const visits = [buildVisit({ id: "visit", photos: buildPhotos("photo", 2) })]
  const { services, stageFile } = await openInstallation({ visits })
  const { writeBase64 } = services.fileSystem
  const fileCounts: number[] = []
  jest.spyOn(services.fileSystem, "writeBase64").mockImplementation((path, base64) => {
    writeBase64(path, base64)
    fileCounts.push(listPhotoFiles(services).length)
  })

  await stageFile(VALID_TEXT)

  expect(fileCounts).toEqual([3, 3])
})

it("reports a corrupt photo when the platform's decoder throws on it", async () => {
  const { services, stageFile } = await openInstallation()
  jest.spyOn(services.fileSystem, "writeBase64").mockImplementation(() => {
    throw new Error("bad base-64")
  })
  const photos = [buildPhotoRecord("photo", { byteLength: 3, jpegBase64: "AA*A" })]

  await expect(stageFile(buildBackupText({ ...SECTIONS, photos }))).rejects.toMatchObject({
    reason: "corrupt-photo",
  })
})

it("names a photo's file itself, whatever the backup says", async () => {
  const { services, stageFile } = await openInstallation()
  const photos = [buildPhotoRecord("../outside", { fileUri: "../outside.jpg" })]

  await stageFile(buildBackupText({ ...SECTIONS, photos }))

  expect(listPhotoFiles(services)).toEqual([expect.stringMatching(/^[0-9a-f-]{36}\.jpg$/)])
})

it("accepts a visit that is dated one day ahead", async () => {
  const { stageFile } = await openInstallation()
  const visits = [buildVisitRecord({ visitDate: "2027-01-11" })]

  const { changes } = await stageFile(buildBackupText({ visits }))

  expect(changes.visits).toMatchObject(visits)
})

it("normalizes a timestamp to UTC", async () => {
  const { stageFile } = await openInstallation()
  const visits = [buildVisitRecord({ updatedAt: "2026-05-04T02:00:00+09:00" })]

  const { changes } = await stageFile(buildBackupText({ visits }))

  expect(changes.visits).toMatchObject([{ updatedAt: "2026-05-03T17:00:00.000Z" }])
})

it("orders a visit's photos by their order field", async () => {
  const { stageFile } = await openInstallation()
  const photos = [buildPhotoRecord("last", { order: 10 }), buildPhotoRecord("first", { order: 9 })]

  const { changes } = await stageFile(buildBackupText({ ...SECTIONS, photos }))

  expect(changes.visits).toMatchObject([{ photos: [{ id: "first" }, { id: "last" }] }])
})
