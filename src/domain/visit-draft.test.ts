import {
  createDraftFromVisit,
  createEmptyDraft,
  getSuggestedDate,
  hasDraftChanged,
} from "@/domain/visit-draft"
import { buildPhotos, buildVisit } from "@dev/scenarios/records"

function createDraftWithPhoto(captureDate: string) {
  const photos = [{ id: "photo", fileUri: "photos/photo.jpg", captureDate }]
  return { ...createEmptyDraft("robie-house", "2027-01-10"), photos }
}

describe("getSuggestedDate", () => {
  it("suggests an earlier photo's date", () => {
    expect(getSuggestedDate(createDraftWithPhoto("2019-07-04"))).toBe("2019-07-04")
  })

  it.each(["2027-01-10", "2030-01-01", "1899-12-31"])("ignores a photo dated %s", (captureDate) => {
    expect(getSuggestedDate(createDraftWithPhoto(captureDate))).toBeUndefined()
  })

  it.each([{ isDateTouched: true }, { visitId: "visit" }])(
    "suggests nothing given %j",
    (fields) => {
      expect(getSuggestedDate({ ...createDraftWithPhoto("2019-07-04"), ...fields })).toBeUndefined()
    },
  )
})

describe("hasDraftChanged", () => {
  const original = createDraftFromVisit(
    buildVisit({ photos: buildPhotos("photo", 2), featureIds: ["terrace", "skylight"] }),
  )

  it("counts a new photo order as a change", () => {
    expect(hasDraftChanged({ ...original, photos: original.photos.toReversed() }, original)).toBe(
      true,
    )
  })

  it("ignores the order of features", () => {
    expect(hasDraftChanged({ ...original, featureIds: ["skylight", "terrace"] }, original)).toBe(
      false,
    )
  })
})
