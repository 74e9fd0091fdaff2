import { prepareDatabase } from "@/db/database"
import { runTransaction } from "@/db/transaction"
import { selectUserData, upsertUserData } from "@/db/user-data-repository"
import { createEmptyDraft } from "@/domain/visit-draft"
import { StorageFullError } from "@/services/storage-full-error"
import { buildCustomSite, buildPhotos, buildTrip, buildVisit } from "@dev/scenarios/records"
import { createSqlConnection, openSqlJsDatabase } from "@dev/stand-ins/sql-js"
import { CURRENT_TIME } from "@test/fakes/services"

const USER_DATA = {
  customSites: [buildCustomSite({ name: "Robert'); DROP TABLE visits;--", yearCompleted: null })],
  visits: [
    buildVisit({
      notes: "Mäntylä 🏠\n100%",
      photos: buildPhotos("photo", 3).toReversed(),
      featureIds: ["terrace", "art-glass"],
    }),
  ],
  drafts: [createEmptyDraft("taliesin", "2027-01-10")],
  earnedBadges: [{ badgeId: "first-visit", earnedAt: CURRENT_TIME }],
  bookmarks: [{ siteId: "samara", createdAt: CURRENT_TIME }],
  trips: [buildTrip(), buildTrip({ id: "round-trip", destination: null })],
}

async function openDatabase() {
  const connection = createSqlConnection(await openSqlJsDatabase())
  await prepareDatabase(connection)
  return connection
}

it("reads back every record exactly as it was written", async () => {
  const connection = await openDatabase()

  await upsertUserData(connection, USER_DATA)

  expect(await selectUserData(connection)).toEqual(USER_DATA)
})

it("leaves the data as it is when no migration is pending", async () => {
  const connection = await openDatabase()
  await upsertUserData(connection, USER_DATA)

  await prepareDatabase(connection)

  expect(await selectUserData(connection)).toEqual(USER_DATA)
})

it("rolls back every row of a transaction that throws", async () => {
  const connection = await openDatabase()

  const transaction = runTransaction(connection, async () => {
    await upsertUserData(connection, USER_DATA)
    throw new Error("injected failure")
  })

  await expect(transaction).rejects.toThrow("injected failure")
  expect(Object.values(await selectUserData(connection)).flat()).toEqual([])
})

it("reports a full disk, and not the failed rollback that follows it", async () => {
  const connection = await openDatabase()
  await connection.executeScript("PRAGMA max_page_count = 1")
  const visits = [buildVisit({ notes: "x".repeat(100_000) })]

  const transaction = runTransaction(connection, () => upsertUserData(connection, { visits }))

  await expect(transaction).rejects.toThrow(StorageFullError)
})
