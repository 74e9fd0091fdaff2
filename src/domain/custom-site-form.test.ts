import { findStateCode } from "@/catalog/state-lookup"
import {
  createEmptyForm,
  createFormFromSite,
  getLocationChanges,
  validateForm,
} from "@/domain/custom-site-form"
import { buildCustomSite } from "@dev/scenarios/records"

const MINNESOTA_FORM = createFormFromSite(buildCustomSite())
const FAMILY_EMOJI = "👨‍👩‍👧"

describe("validateForm", () => {
  it.each([
    ["a name of 2 characters", { name: "Oz" }],
    ["a name of 80 emoji", { name: FAMILY_EMOJI.repeat(80) }],
    ["no city", { city: "" }],
    ["no year", { yearText: " " }],
    ["the year 1880", { yearText: "1880" }],
    ["the year 1960", { yearText: "1960" }],
  ])("accepts %s", (_description, changes) => {
    expect(validateForm({ ...MINNESOTA_FORM, ...changes }).status).toBe("valid")
  })

  it.each([
    ["name", "Enter the site’s name.", "   "],
    ["name", "The name needs at least 2 characters.", FAMILY_EMOJI],
    ["name", "The name can be up to 80 characters.", "a".repeat(81)],
    ["city", "The city can be up to 80 characters.", "a".repeat(81)],
    ["description", "The description can be up to 2,000 characters.", "a".repeat(2001)],
  ])("rejects a %s with %j", (field, expectedError, text) => {
    expect(validateForm({ ...MINNESOTA_FORM, [field]: text })).toEqual({
      status: "invalid",
      errors: { [field]: expectedError },
    })
  })

  it.each(["1879", "1961", "1934.5", "1.9e3", "c. 1934"])("rejects the year %j", (yearText) => {
    expect(validateForm({ ...MINNESOTA_FORM, yearText })).toEqual({
      status: "invalid",
      errors: { yearCompleted: "Enter a year from 1880 to 1960." },
    })
  })
})

describe("getLocationChanges", () => {
  const coordinates = { latitude: 41.59, longitude: -93.62 }

  it.each([
    ["an empty state", createEmptyForm()],
    ["the state of the previous pin", MINNESOTA_FORM],
  ])("replaces %s with the pin's state", (_description, form) => {
    expect(getLocationChanges(form, { coordinates }, findStateCode)).toEqual({
      coordinates,
      stateCode: "IA",
    })
  })

  it("keeps a state that the user chose", () => {
    const form = { ...MINNESOTA_FORM, stateCode: "WI" } as const

    expect(getLocationChanges(form, { coordinates }, findStateCode)).toEqual({ coordinates })
  })

  it("fills in the chosen city after the pin has moved within it", () => {
    const city = { name: "Des Moines", stateCode: "IA", latitude: 41.6, longitude: -93.6 } as const

    expect(getLocationChanges(MINNESOTA_FORM, { coordinates, city }, findStateCode)).toEqual({
      coordinates,
      city: "Des Moines",
      stateCode: "IA",
    })
  })

  it("ignores the chosen city after the pin has left it", () => {
    const city = { name: "Chicago", stateCode: "IL", latitude: 41.85, longitude: -87.65 } as const

    expect(getLocationChanges(createEmptyForm(), { coordinates, city }, findStateCode)).toEqual({
      coordinates,
      stateCode: "IA",
    })
  })

  it("ignores the chosen city after the pin has crossed a state line", () => {
    const city = {
      name: "Washington",
      stateCode: "DC",
      latitude: 38.895,
      longitude: -77.036,
    } as const
    const bethesda = { latitude: 38.985, longitude: -77.095 }

    const changes = getLocationChanges(
      createEmptyForm(),
      { coordinates: bethesda, city },
      findStateCode,
    )

    expect(changes).toEqual({ coordinates: bethesda, stateCode: "MD" })
  })
})
