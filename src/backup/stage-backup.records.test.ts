import { buildCustomSite, buildTrip } from "@dev/scenarios/records"
import {
  buildBackupText,
  buildPhotoRecord,
  buildVisitRecord,
  openInstallation,
} from "@test/backups"
import { CURRENT_TIME } from "@test/fakes/services"

const VALID_RECORDS = {
  customSites: buildCustomSite(),
  visits: buildVisitRecord(),
  visitFeatures: { visitId: "visit", featureId: "terrace" },
  earnedBadges: { badgeId: "first-visit", earnedAt: CURRENT_TIME },
  bookmarks: { siteId: "taliesin", createdAt: CURRENT_TIME },
  trips: buildTrip(),
  photos: buildPhotoRecord("photo-of-the-hearth"),
}
const { jpegBase64, byteLength } = VALID_RECORDS.photos

type Section = keyof typeof VALID_RECORDS

async function getRejection(members: object) {
  const { stageFile } = await openInstallation()
  const text = buildBackupText({ visits: [VALID_RECORDS.visits], ...members })
  return stageFile(text).catch(({ reason, detail }) => ({ reason, ...detail }))
}

function getRecordRejection(section: Section, overrides: object) {
  return getRejection({ [section]: [{ ...VALID_RECORDS[section], ...overrides }] })
}

it.each<[Section, object, string]>([
  ["visits", { rating: 6 }, "“rating” is 6. Choose a rating from 1 to 5 stars."],
  ["visits", { notes: undefined }, "“notes” is missing."],
  ["visits", { notes: null }, "“notes” is null. It should be text."],
  ["visits", { id: "" }, '“id” is "". It should be one line'],
  ["visits", { visitDate: "2026-02-30" }, "The date isn’t a real calendar date."],
  ["visits", { visitDate: "10/12/2026" }, "It should be a date like 2027-01-10."],
  ["visits", { visitDate: "1899-12-31" }, "The date can’t be before 1900."],
  ["visits", { visitDate: "2027-01-12" }, '“visitDate” is "2027-01-12", which is in the future.'],
  ["visits", { updatedAt: "2026-05-03T17:00:00" }, "It should be a time with its zone"],
  ["visits", { updatedAt: "2026-02-30T17:00:00Z" }, '“updatedAt” is "2026-02-30T17:00:00Z".'],
  ["customSites", { latitude: 91 }, "The latitude must be from −90 to 90."],
  ["customSites", { latitude: "44.9" }, '“latitude” is "44.9". It should be a number.'],
  ["customSites", { yearCompleted: 1961 }, "Enter a year from 1880 to 1960."],
  ["customSites", { typicalFeatureIds: ["moat"] }, "The guide has no such feature."],
  ["visitFeatures", { featureId: "moat" }, "The guide has no such feature."],
  ["earnedBadges", { badgeId: "gold" }, "There is no such badge."],
  ["trips", { corridorRadiusMiles: 30 }, "It should be one of these: 25, 50, 100."],
  ["trips", { origin: { name: "Chicago" } }, "“origin.latitude” is missing."],
  ["trips", { siteIds: ["samara", "samara"] }, "It lists the same item twice."],
  ["photos", { order: -1 }, "It should be a whole number, 0 or more."],
])("explains the invalid value in %s %j", async (section, overrides, expectedText) => {
  expect(await getRecordRejection(section, overrides)).toMatchObject({
    reason: "invalid-value",
    explanation: expect.stringContaining(expectedText),
  })
})

it.each([
  [{ schemaVersion: undefined }, "“schemaVersion” is missing."],
  [{ schemaVersion: 0 }, "“schemaVersion” is 0. It should be the number 1."],
  [{ visits: {} }, "“visits” is {}. It should be a list."],
  [{ visits: [null] }, "The entry is null. It should be a group of fields."],
])("explains the invalid structure %j", async (members, explanation) => {
  expect(await getRejection(members)).toMatchObject({ reason: "invalid-value", explanation })
})

it.each<["customSites" | "trips", string, unknown]>([
  ["customSites", "city", ""],
  ["customSites", "yearCompleted", null],
  ["customSites", "description", ""],
  ["customSites", "typicalFeatureIds", []],
  ["customSites", "isCustom", true],
  ["trips", "destination", null],
])("reads a record in %s without %s as %j", async (section, field, expectedValue) => {
  const { stageFile } = await openInstallation()
  const record = { ...VALID_RECORDS[section], [field]: undefined }

  const { changes } = await stageFile(buildBackupText({ [section]: [record] }))

  expect(changes[section]).toEqual([{ ...record, [field]: expectedValue }])
})

it("shortens a long value in its explanation", async () => {
  const { explanation } = await getRecordRejection("visits", { notes: "x".repeat(2001) })

  expect(explanation).toBe(`“notes” is "${"x".repeat(39)}…. Notes can be up to 2,000 characters.`)
})

it.each<[Section, string]>([
  ["customSites", "Custom site 2 (Willey House)"],
  ["visits", "Visit 2 (Robie House)"],
  ["visitFeatures", "Feature 2 (Robie House)"],
  ["earnedBadges", "Badge 2"],
  ["bookmarks", "Bookmark 2 (Taliesin)"],
  ["trips", "Trip 2 (Chicago to Pittsburgh)"],
  ["photos", "Photo 2 (Robie House)"],
])("names the duplicate in %s", async (section, location) => {
  const members = { [section]: [VALID_RECORDS[section], VALID_RECORDS[section]] }

  expect(await getRejection(members)).toMatchObject({ reason: "duplicate", location })
})

it("rejects two photos at one position of a visit", async () => {
  const photos = [buildPhotoRecord("first"), buildPhotoRecord("second")]

  expect(await getRejection({ photos })).toMatchObject({
    explanation: "An earlier entry has the same “visitId” and “order”.",
  })
})

it("rejects a section that appears twice", async () => {
  const { stageFile } = await openInstallation()
  const text = buildBackupText({ visits: [], trips: [] }).replace("trips", "visits")

  await expect(stageFile(text)).rejects.toThrow("“visits” appears twice.")
})

it("rejects a visit with 11 photos", async () => {
  const photos = Array.from({ length: 11 }, (_, order) => buildPhotoRecord(`${order}`, { order }))

  expect(await getRejection({ photos })).toMatchObject({
    explanation: "It has 11 photos. A visit can have up to 10.",
  })
})

it("rejects a trip with 101 stops", async () => {
  const siteIds = Array.from({ length: 101 }, (_, index) => `site-${index}`)

  const { explanation } = await getRecordRejection("trips", { siteIds })

  expect(explanation).toContain("A trip can have up to 100 stops.")
})

it("rejects a custom site with the id of a built-in site", async () => {
  const rejection = await getRecordRejection("customSites", { id: "fallingwater" })

  expect(rejection.reason).toBe("built-in-id")
})

it.each<[Section, object]>([
  ["visits", { siteId: "unknown" }],
  ["bookmarks", { siteId: "unknown" }],
  ["trips", { siteIds: ["samara", "unknown"] }],
  ["visitFeatures", { visitId: "unknown" }],
  ["photos", { visitId: "unknown" }],
])("rejects a dangling reference in %s", async (section, overrides) => {
  expect(await getRecordRejection(section, overrides)).toMatchObject({
    reason: "dangling-reference",
    explanation: expect.stringContaining('refers to "unknown"'),
  })
})

it.each([
  ["a wrong byteLength", { byteLength: byteLength + 1 }],
  ["an invalid base64 character", { jpegBase64: jpegBase64.replace(/(?<=^.{8})./, "*") }],
  ["no end marker", { byteLength: 9, jpegBase64: jpegBase64.slice(0, 12) }],
  ["no start marker", { jpegBase64: `AAAA${jpegBase64.slice(4)}` }],
  ["no data", { byteLength: 0, jpegBase64: "" }],
])("rejects a photo with %s", async (_description, overrides) => {
  expect(await getRecordRejection("photos", overrides)).toMatchObject({
    reason: "corrupt-photo",
    location: "Photo 1 (Robie House)",
  })
})
