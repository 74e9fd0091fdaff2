import { existsSync } from "node:fs"

import { createDraftFromVisit } from "@/domain/visit-draft"
import { buildCustomSite, buildPhotos, buildTrip, buildVisit } from "@dev/scenarios/records"
import { SAMPLE_DATA } from "@dev/scenarios/sample-data"
import {
  buildBackupText,
  buildPhotoRecord,
  buildVisitRecord,
  createDocument,
  openInstallation,
  readPortableData,
} from "@test/backups"
import { createJpegBytes } from "@test/fakes/jpeg"
import { CURRENT_TIME } from "@test/fakes/services"
import { listPhotoFiles, readStoredData } from "@test/stored-data"

const LOCAL_VISIT = buildVisit({
  id: "visit",
  notes: "Local",
  photos: buildPhotos("local", 1),
  featureIds: ["terrace"],
  updatedAt: "2026-07-01T12:00:00.000Z",
})

function buildEditedBackup(updatedAt = CURRENT_TIME) {
  return buildBackupText({
    settings: { lastSort: "state" },
    photos: [buildPhotoRecord("incoming")],
    visits: [buildVisitRecord({ notes: "Incoming", updatedAt })],
    visitFeatures: [{ visitId: "visit", featureId: "skylight" }],
  })
}

it("replaces a visit, its photos and its features together", async () => {
  const { services, importFile } = await openInstallation({ visits: [LOCAL_VISIT] })

  await importFile(buildEditedBackup())

  expect((await readPortableData(services)).visits).toMatchObject([
    {
      notes: "Incoming",
      photos: [{ id: "incoming", bytes: createJpegBytes("incoming") }],
      featureIds: ["skylight"],
    },
  ])
  expect(listPhotoFiles(services)).toHaveLength(1)
})

it.each([
  ["is older", "2026-06-30T12:00:00.000Z"],
  ["ties", "2026-07-01T12:00:00Z"],
  ["is later only as text", "2026-07-01T20:00:00+09:00"],
])("keeps a visit whole when the backup's updatedAt %s", async (_description, updatedAt) => {
  const { services, importFile } = await openInstallation({ visits: [LOCAL_VISIT] })

  await importFile(buildEditedBackup(updatedAt))

  expect((await readStoredData(services)).visits).toEqual([LOCAL_VISIT])
  expect(listPhotoFiles(services)).toEqual(["local-1.jpg"])
})

it("keeps the records that only the phone has", async () => {
  const { services, importFile } = await openInstallation(SAMPLE_DATA)
  const { visits, customSites, bookmarks, trips } = await readPortableData(services)

  await importFile(buildEditedBackup())

  expect(await readPortableData(services)).toMatchObject({
    visits: [...visits, { id: "visit" }],
    customSites,
    bookmarks,
    trips,
  })
})

it("changes nothing when a file is imported twice", async () => {
  const { services, importFile } = await openInstallation()
  await importFile(buildEditedBackup())
  const expectedData = await readStoredData(services)

  const step = await importFile(buildEditedBackup())

  expect(step.status).toBe("up-to-date")
  expect(await readStoredData(services)).toEqual(expectedData)
  expect(listPhotoFiles(services)).toHaveLength(1)
})

it("keeps the draft of a replaced visit, with its photo files", async () => {
  const drafts = [{ ...createDraftFromVisit(LOCAL_VISIT), notes: "Unsaved" }]
  const { services, importFile } = await openInstallation({ visits: [LOCAL_VISIT], drafts })

  await importFile(buildEditedBackup())

  expect((await readStoredData(services)).drafts).toEqual(drafts)
  expect(listPhotoFiles(services)).toContain("local-1.jpg")
})

it("keeps both photos when two visits use one photo id", async () => {
  const visits = [buildVisit({ id: "other", photos: buildPhotos("photo", 1) })]
  const { services, importFile } = await openInstallation({ visits })

  await importFile(
    buildBackupText({ visits: [buildVisitRecord()], photos: [buildPhotoRecord("photo-1")] }),
  )

  const stored = await readPortableData(services)
  expect(stored.visits.map((visit) => visit.photos.length)).toEqual([1, 1])
})

it.each([
  ["visits", "notes", buildVisitRecord()],
  ["customSites", "name", buildCustomSite()],
  ["trips", "name", buildTrip()],
])("stores the text that follows a null character in %s", async (section, field, record) => {
  const { services, importFile } = await openInstallation()

  await importFile(buildBackupText({ [section]: [{ ...record, [field]: "\0Brick" }] }))

  expect(await readStoredData(services)).toMatchObject({ [section]: [{ [field]: "Brick" }] })
})

it("awards a badge that the merged data earns", async () => {
  const { stores, importFile } = await openInstallation()

  await importFile(buildEditedBackup())

  expect(stores.userData.getState().earnedBadges).toEqual([
    { badgeId: "first-visit", earnedAt: CURRENT_TIME },
  ])
})

it("changes neither the data nor the sort before the user confirms", async () => {
  const { services, stores, pickFile } = await openInstallation({ visits: [LOCAL_VISIT] })

  await pickFile(buildEditedBackup())

  expect((await readStoredData(services)).visits).toEqual([LOCAL_VISIT])
  expect(stores.settings.getState().lastSort).toBe("name")
})

it("restores the sort from a backup that has no records", async () => {
  const { stores, importFile } = await openInstallation()

  await importFile(buildBackupText({ settings: { lastSort: "state" } }))

  expect(stores.settings.getState().lastSort).toBe("state")
})

it("commits once when it is confirmed twice", async () => {
  const { services, importStore, pickFile } = await openInstallation()
  await pickFile(buildEditedBackup())
  const executeScript = jest.spyOn(await services.openDatabase(), "executeScript")
  const { commitImport } = importStore.getState()

  await Promise.all([commitImport(), commitImport()])

  expect(executeScript.mock.calls).toEqual([["BEGIN IMMEDIATE"], ["COMMIT"]])
})

it.each([
  ["leaves the user's own file in place", false],
  ["deletes the copy that the system made", true],
])("%s", async (_description, isTemporaryCopy) => {
  const { services, importStore } = await openInstallation()
  const document = { ...createDocument(buildEditedBackup()), isTemporaryCopy }
  services.documentPicker.pickDocument.mockResolvedValue(document)

  await importStore.getState().pickBackup()

  expect(existsSync(new URL(document.uri))).toBe(!isTemporaryCopy)
})
