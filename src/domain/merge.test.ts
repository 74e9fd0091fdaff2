import { hasRecordChanges, planMerge, type SavedData } from "@/domain/merge"
import { buildCustomSite, buildPhotos, buildTrip, buildVisit } from "@dev/scenarios/records"

const EMPTY_DATA = { customSites: [], visits: [], earnedBadges: [], bookmarks: [], trips: [] }
const EARLIER_TIME = "2026-07-01T00:00:00.000Z"
const LOCAL_TIME = "2026-07-01T00:00:00.001Z"
const LATER_TIME = "2026-07-01T00:00:00.002Z"

function planPartialMerge(local: Partial<SavedData>, incoming: Partial<SavedData>) {
  return planMerge({ ...EMPTY_DATA, ...local }, { ...EMPTY_DATA, ...incoming })
}

describe.each([
  ["visits", buildVisit],
  ["customSites", buildCustomSite],
  ["trips", buildTrip],
] as const)("%s", (kind, buildRecord) => {
  const local = { [kind]: [buildRecord({ id: "shared", updatedAt: LOCAL_TIME })] }

  it.each([
    ["adds a record with a new id", "new", EARLIER_TIME, { addedCount: 1 }],
    ["replaces a record with a newer version", "shared", LATER_TIME, { updatedCount: 1 }],
  ])("%s", (_description, id, updatedAt, expectedCounts) => {
    const records = [buildRecord({ id, updatedAt })]

    const plan = planPartialMerge(local, { [kind]: records })

    expect(plan.changes[kind]).toEqual(records)
    expect(plan.counts[kind]).toMatchObject(expectedCounts)
  })

  it.each([
    ["an older version", EARLIER_TIME],
    ["a tie", LOCAL_TIME],
  ])("keeps the local record against %s", (_description, updatedAt) => {
    const plan = planPartialMerge(local, { [kind]: [buildRecord({ id: "shared", updatedAt })] })

    expect(hasRecordChanges(plan)).toBe(false)
    expect(plan.counts[kind]).toEqual({ addedCount: 0, updatedCount: 0, unchangedCount: 1 })
  })
})

it.each([
  [EARLIER_TIME, [{ badgeId: "first-visit", earnedAt: EARLIER_TIME }]],
  [LATER_TIME, []],
])("keeps a badge's earliest date when the backup has %s", (earnedAt, expectedChanges) => {
  const { changes } = planPartialMerge(
    { earnedBadges: [{ badgeId: "first-visit", earnedAt: LOCAL_TIME }] },
    { earnedBadges: [{ badgeId: "first-visit", earnedAt }] },
  )

  expect(changes.earnedBadges).toEqual(expectedChanges)
})

it("adds only the bookmarks that the phone lacks", () => {
  const { changes } = planPartialMerge(
    { bookmarks: [{ siteId: "samara", createdAt: LOCAL_TIME }] },
    { bookmarks: ["samara", "taliesin"].map((siteId) => ({ siteId, createdAt: LATER_TIME })) },
  )

  expect(changes.bookmarks).toMatchObject([{ siteId: "taliesin" }])
})

it.each([
  ["newer", LATER_TIME, { removedPhotoCount: 2, counts: { photos: { addedCount: 3 } } }],
  ["older", EARLIER_TIME, { removedPhotoCount: 0, counts: { photos: { addedCount: 0 } } }],
])("counts the photos that the %s version of a visit changes", (_age, updatedAt, expected) => {
  const localPhotos = [...buildPhotos("shared", 1), ...buildPhotos("local", 2)]
  const incomingPhotos = [...buildPhotos("shared", 1), ...buildPhotos("incoming", 3)]

  const plan = planPartialMerge(
    { visits: [buildVisit({ updatedAt: LOCAL_TIME, photos: localPhotos })] },
    { visits: [buildVisit({ updatedAt, photos: incomingPhotos })] },
  )

  expect(plan).toMatchObject(expected)
})
