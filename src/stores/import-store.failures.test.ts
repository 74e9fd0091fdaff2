import { StorageFullError } from "@/services/storage-full-error"
import { createStores } from "@/stores/stores"
import { buildCustomSite, buildPhotos, buildTrip, buildVisit } from "@dev/scenarios/records"
import {
  buildBackupText,
  buildPhotoRecord,
  buildVisitRecord,
  listTemporaryFiles,
  openInstallation,
  readPortableData,
} from "@test/backups"
import { CURRENT_TIME, type TestServices } from "@test/fakes/services"
import { limitDatabaseSize, listPhotoFiles } from "@test/stored-data"

const LOCAL_DATA = { visits: [buildVisit({ id: "visit", photos: buildPhotos("local", 1) })] }
const BACKUP_TEXT = buildBackupText({
  settings: { lastSort: "state" },
  customSites: [buildCustomSite()],
  visits: [buildVisitRecord({ updatedAt: CURRENT_TIME, notes: "🏠".repeat(2000) })],
  visitFeatures: [{ visitId: "visit", featureId: "terrace" }],
  bookmarks: [{ siteId: "samara", createdAt: CURRENT_TIME }],
  trips: [buildTrip({ siteIds: ["samara"] })],
  photos: [buildPhotoRecord("first"), buildPhotoRecord("second", { order: 1 })],
})

/** The copy of the file, then two photos. */
const STAGING_WRITE_COUNT = 3
/** BEGIN, eleven statements and COMMIT. */
const COMMIT_WRITE_COUNT = 13
const WRITE_INDEXES = [...Array(STAGING_WRITE_COUNT + COMMIT_WRITE_COUNT).keys()]

/** Runs `fault` just before the write at `faultIndex`. Returns a mock that counts the writes. */
async function injectFault(services: TestServices, faultIndex: number, fault: () => void) {
  const recordWrite = jest.fn()

  function interceptWrite<Args extends unknown[], Result>(write: (...args: Args) => Result) {
    return (...args: Args) => {
      recordWrite()
      if (recordWrite.mock.calls.length === faultIndex + 1) {
        fault()
      }
      return write(...args)
    }
  }

  const { fileSystem } = services
  const connection = await services.openDatabase()
  Object.assign(fileSystem, {
    copyFromUri: interceptWrite(fileSystem.copyFromUri),
    writeBase64: interceptWrite(fileSystem.writeBase64),
  })
  connection.executeScript = interceptWrite(connection.executeScript)
  connection.runStatement = interceptWrite(connection.runStatement)
  return recordWrite
}

function throwStorageFull(): never {
  throw new StorageFullError("injected")
}

/** A killed process deletes nothing, and SQLite rolls back its open transaction. */
function disableCleanup(services: TestServices) {
  return jest.spyOn(services.fileSystem, "deleteFile").mockImplementation(() => undefined)
}

async function readDiskState(services: TestServices) {
  return {
    data: await readPortableData(services),
    photoFileCount: listPhotoFiles(services).length,
    temporaryFiles: listTemporaryFiles(services),
    lastSort: await services.keyValueStorage.getItem("settings.lastSort"),
  }
}

async function readImportedDiskState() {
  const { services, importFile } = await openInstallation(LOCAL_DATA)
  await importFile(BACKUP_TEXT)
  return readDiskState(services)
}

it("has one index for every write of the import", async () => {
  const { services, importFile } = await openInstallation(LOCAL_DATA)
  const recordWrite = await injectFault(services, Infinity, throwStorageFull)

  await importFile(BACKUP_TEXT)

  expect(recordWrite).toHaveBeenCalledTimes(WRITE_INDEXES.length)
})

it.each(WRITE_INDEXES)("keeps the old state when the disk is full at write %i", async (index) => {
  const { services, importFile } = await openInstallation(LOCAL_DATA)
  const expectedState = await readDiskState(services)
  await injectFault(services, index, throwStorageFull)

  const step = await importFile(BACKUP_TEXT)

  expect(step).toMatchObject({ status: "failed", error: expect.any(StorageFullError) })
  expect(await readDiskState(services)).toEqual(expectedState)
})

it("keeps the old state when SQLite itself reports a full disk", async () => {
  const { services, importFile } = await openInstallation(LOCAL_DATA)
  const expectedState = await readDiskState(services)
  await limitDatabaseSize(services)

  const step = await importFile(BACKUP_TEXT)

  expect(step).toMatchObject({ status: "failed", error: expect.any(StorageFullError) })
  expect(await readDiskState(services)).toEqual(expectedState)
})

it.each(WRITE_INDEXES)("restarts in the old state after a kill at write %i", async (index) => {
  const { services, importFile } = await openInstallation(LOCAL_DATA)
  const expectedState = await readDiskState(services)
  await injectFault(services, index, () => {
    throw new Error("killed")
  })
  const deleteFile = disableCleanup(services)
  await importFile(BACKUP_TEXT)
  deleteFile.mockRestore()

  await createStores(services)

  expect(await readDiskState(services)).toEqual(expectedState)
})

it("restarts in the new state after a kill that follows the commit", async () => {
  const { services, importFile } = await openInstallation(LOCAL_DATA)
  const deleteFile = disableCleanup(services)
  await importFile(BACKUP_TEXT)
  deleteFile.mockRestore()

  await createStores(services)

  expect(await readDiskState(services)).toEqual(await readImportedDiskState())
})

it.each(WRITE_INDEXES.slice(0, STAGING_WRITE_COUNT))(
  "keeps the old state when it is canceled at write %i",
  async (index) => {
    const { services, importStore, importFile } = await openInstallation(LOCAL_DATA)
    const expectedState = await readDiskState(services)
    await injectFault(services, index, importStore.getState().cancelImport)

    const step = await importFile(BACKUP_TEXT)

    expect(step.status).toBe("idle")
    expect(await readDiskState(services)).toEqual(expectedState)
  },
)

it.each(WRITE_INDEXES.slice(STAGING_WRITE_COUNT))(
  "finishes the commit when it is canceled at write %i",
  async (index) => {
    const { services, importStore, importFile } = await openInstallation(LOCAL_DATA)
    await injectFault(services, index, importStore.getState().cancelImport)

    const step = await importFile(BACKUP_TEXT)

    expect(step.status).toBe("committed")
    expect(await readDiskState(services)).toEqual(await readImportedDiskState())
  },
)
