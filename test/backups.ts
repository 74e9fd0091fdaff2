import { readFileSync, statSync, writeFileSync } from "node:fs"
import path from "node:path"
import { pathToFileURL } from "node:url"

import { exportBackup } from "@/backup/export-backup"
import { stageBackup } from "@/backup/stage-backup"
import { createTask } from "@/backup/task"
import type { UserData } from "@/domain/user-data"
import type { Visit } from "@/domain/visit"
import { getPhotoPath } from "@/files/photo-files"
import type { PickedDocument } from "@/services/document-picker"
import type { FilePath } from "@/services/file-system"
import type { Services } from "@/services/services"
import { createImportStore } from "@/stores/import-store"
import { createStores } from "@/stores/stores"
import { buildVisit } from "@dev/scenarios/records"
import { createJpegBytes } from "@test/fakes/jpeg"
import { createTestServices, CURRENT_TIME } from "@test/fakes/services"
import { readStoredData, seedStoredData } from "@test/stored-data"
import { createTemporaryDirectory } from "@test/temporary-directory"

/** The text of a backup file. A member that is undefined is left out. */
export function buildBackupText(members: object = {}) {
  const header = { format: "clerestory-backup", schemaVersion: 1, exportedAt: CURRENT_TIME }
  return JSON.stringify({ ...header, ...members })
}

export function buildVisitRecord(overrides: object = {}) {
  const { photos: _photos, featureIds: _featureIds, ...record } = buildVisit({ id: "visit" })
  return { ...record, ...overrides }
}

export function buildPhotoRecord(id: string, overrides: object = {}) {
  const bytes = createJpegBytes(id)
  const jpegBase64 = bytes.toString("base64")
  return { id, visitId: "visit", order: 0, byteLength: bytes.length, jpegBase64, ...overrides }
}

/** Writes a file outside the app's directories, as the document picker would return it. */
export function createDocument(contents: string | Uint8Array): PickedDocument {
  const name = "backup.json"
  const filePath = path.join(createTemporaryDirectory(), name)
  writeFileSync(filePath, contents)
  return { uri: pathToFileURL(filePath).href, name, byteLength: statSync(filePath).size }
}

/** Launches the app's data layer, without its screens. */
export async function openInstallation(data: Partial<UserData> = {}) {
  const services = await createTestServices()
  await seedStoredData(services, data)
  const stores = await createStores(services)
  const importStore = createImportStore(services, stores)
  const task = createTask(new AbortController().signal)

  function getLocalState() {
    return { data: stores.userData.getState(), lastSort: stores.settings.getState().lastSort }
  }

  async function pickFile(contents: string | Uint8Array) {
    services.documentPicker.pickDocument.mockResolvedValueOnce(createDocument(contents))
    await importStore.getState().pickBackup()
  }

  return {
    services,
    stores,
    importStore,
    pickFile,
    exportFile: async () => {
      const backup = await exportBackup(services, getLocalState(), task)
      return { ...backup, text: readAppFile(services, backup.path).toString() }
    },
    stageFile: (contents: string | Uint8Array) =>
      stageBackup(services, createDocument(contents), getLocalState(), task),
    /** Picks and confirms, then returns the step that the Import screen would show. */
    importFile: async (contents: string | Uint8Array) => {
      await pickFile(contents)
      await importStore.getState().commitImport()
      return importStore.getState().step
    },
  }
}

function readAppFile({ fileSystem }: Services, filePath: FilePath) {
  return readFileSync(new URL(fileSystem.getUri(filePath)))
}

export function listTemporaryFiles({ fileSystem }: Services) {
  return fileSystem.listFileNames("cache/temporary")
}

/** The stored data with each photo's bytes in place of its path, which differs between phones. */
export async function readPortableData(services: Services) {
  const data = await readStoredData(services)
  const readPhotos = (visit: Visit) =>
    visit.photos.map((photo) => ({
      id: photo.id,
      bytes: readAppFile(services, getPhotoPath(photo)),
    }))
  return { ...data, visits: data.visits.map((visit) => ({ ...visit, photos: readPhotos(visit) })) }
}
