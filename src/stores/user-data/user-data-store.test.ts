import { createDraftFromVisit, createEmptyDraft } from "@/domain/visit-draft"
import { createStores } from "@/stores/stores"
import { buildCustomSite, buildPhotos, buildTrip, buildVisit } from "@dev/scenarios/records"
import { createTestServices, CURRENT_TIME } from "@test/fakes/services"
import { listPhotoFiles, readStoredData, seedStoredData } from "@test/stored-data"

const RATED_DRAFT = { ...createEmptyDraft("robie-house", "2027-01-10"), rating: 4 }

async function openStore(data = {}) {
  const services = await createTestServices()
  await seedStoredData(services, data)
  const { userData } = await createStores(services)
  return { services, getState: () => userData.getState() }
}

it("applies overlapping changes in call order", async () => {
  const { getState } = await openStore()
  const { toggleBookmark } = getState()

  await Promise.all([
    toggleBookmark("samara"),
    toggleBookmark("taliesin"),
    toggleBookmark("samara"),
  ])

  expect(getState().bookmarks).toMatchObject([{ siteId: "taliesin" }])
})

it("applies a change that was queued behind a failed one", async () => {
  const { services, getState } = await openStore()
  jest
    .spyOn(await services.openDatabase(), "runStatement")
    .mockRejectedValueOnce(new Error("disk I/O error"))

  await Promise.allSettled([
    getState().toggleBookmark("samara"),
    getState().toggleBookmark("taliesin"),
  ])

  expect(getState().bookmarks).toMatchObject([{ siteId: "taliesin" }])
})

it("stores no visit when its badge cannot be stored", async () => {
  const { services, getState } = await openStore()
  const connection = await services.openDatabase()
  await connection.executeScript(
    "CREATE TRIGGER fail BEFORE INSERT ON earned_badges BEGIN SELECT RAISE(ABORT, 'injected'); END",
  )

  await expect(getState().saveVisit(RATED_DRAFT)).rejects.toThrow("injected")

  expect((await readStoredData(services)).visits).toEqual([])
  expect(getState().visits).toEqual([])
})

it("stores the notes that follow a null character", async () => {
  const { services, getState } = await openStore()

  await getState().saveVisit({ ...RATED_DRAFT, notes: "Brick\0 and glass" })

  expect((await readStoredData(services)).visits).toMatchObject([{ notes: "Brick and glass" }])
})

it("advances updatedAt even when the clock is behind it", async () => {
  const visit = buildVisit({ updatedAt: "2030-01-01T00:00:00.000Z" })
  const { getState } = await openStore({ visits: [visit] })

  await getState().saveVisit(createDraftFromVisit(visit))

  expect(getState().visits).toMatchObject([{ updatedAt: "2030-01-01T00:00:00.001Z" }])
})

it("deletes everything that refers to a deleted custom site", async () => {
  const siteId = "custom-site"
  const { services, getState } = await openStore({
    customSites: [buildCustomSite({ id: siteId })],
    visits: [buildVisit({ siteId, photos: buildPhotos("saved", 1) })],
    drafts: [{ ...createEmptyDraft(siteId, "2027-01-10"), photos: buildPhotos("draft", 1) }],
    bookmarks: [{ siteId, createdAt: CURRENT_TIME }],
    trips: [buildTrip({ siteIds: [siteId, "taliesin"] })],
  })

  await getState().deleteCustomSite(siteId)

  const expected = {
    customSites: [],
    visits: [],
    drafts: [],
    bookmarks: [],
    trips: [{ siteIds: ["taliesin"] }],
  }
  expect(getState()).toMatchObject(expected)
  expect(await readStoredData(services)).toMatchObject(expected)
  expect(listPhotoFiles(services)).toEqual([])
})
