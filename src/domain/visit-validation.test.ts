import { createDraftFromVisit, createEmptyDraft } from "@/domain/visit-draft"
import { validateDraft } from "@/domain/visit-validation"
import { buildVisit } from "@dev/scenarios/records"

const TODAY = "2027-01-10"
const RATED_DRAFT = { ...createEmptyDraft("robie-house", TODAY), rating: 4 }

it.each(["1900-01-01", "2024-02-29", TODAY])("accepts the date %s", (visitDate) => {
  expect(validateDraft({ ...RATED_DRAFT, visitDate }, TODAY).status).toBe("valid")
})

it.each([
  ["1899-12-31", "The date can’t be before 1900."],
  ["2027-01-11", "The date can’t be in the future."],
  ["2026-02-30", "The date isn’t a real calendar date."],
])("rejects the date %s", (visitDate, expectedError) => {
  expect(validateDraft({ ...RATED_DRAFT, visitDate }, TODAY)).toEqual({
    status: "invalid",
    errors: { visitDate: expectedError },
  })
})

it("accepts an unchanged date that travel to the west has put in the future", () => {
  const draft = createDraftFromVisit(buildVisit({ visitDate: "2027-01-11" }))

  expect(validateDraft(draft, TODAY).status).toBe("valid")
})

it.each([
  [2000, "valid"],
  [2001, "invalid"],
])("finds notes of %d emoji %s", (emojiCount, expectedStatus) => {
  const draft = { ...RATED_DRAFT, notes: "🏠".repeat(emojiCount) }

  expect(validateDraft(draft, TODAY).status).toBe(expectedStatus)
})
