import { prepareDatabase } from "@/db/database"
import { runTransaction } from "@/db/transaction"
import { selectUserData, upsertUserData } from "@/db/user-data-repository"
import type { UserData } from "@/domain/user-data"
import { getPhotoPath } from "@/files/photo-files"
import type { Services } from "@/services/services"
import { createJpegBytes } from "@test/fakes/jpeg"

/** Writes rows and photo files, as an earlier launch would have left them. Awards no badges. */
export async function seedStoredData(services: Services, data: Partial<UserData>) {
  const connection = await services.openDatabase()
  await prepareDatabase(connection)
  await runTransaction(connection, () => upsertUserData(connection, data))

  const { visits = [], drafts = [] } = data
  for (const photo of [...visits, ...drafts].flatMap(({ photos }) => photos)) {
    services.fileSystem.writeBase64(
      getPhotoPath(photo),
      createJpegBytes(photo.id).toString("base64"),
    )
  }
}

export async function readStoredData(services: Services) {
  return selectUserData(await services.openDatabase())
}

export function listPhotoFiles(services: Services) {
  return services.fileSystem.listFileNames("documents/photos")
}

/** From now on, a write that needs a new database page fails with a real SQLITE_FULL. */
export async function limitDatabaseSize(services: Services, maxPageCount = 1) {
  const connection = await services.openDatabase()
  await connection.executeScript(`PRAGMA max_page_count = ${maxPageCount}`)
}
