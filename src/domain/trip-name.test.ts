import { getTripName } from "@/domain/trip-name"
import { validateTripName } from "@/domain/trip-validation"
import { buildTrip } from "@dev/scenarios/records"

const ROUND_TRIP = buildTrip({ destination: null })

it("names a trip after its endpoints, without their states", () => {
  expect(getTripName(buildTrip())).toBe("Chicago to Pittsburgh")
})

it("updates a default name when the endpoints change", () => {
  expect(getTripName(ROUND_TRIP, buildTrip())).toBe("Chicago round trip")
})

it("keeps the user's name when the endpoints change", () => {
  expect(getTripName(ROUND_TRIP, buildTrip({ name: "Fall break" }))).toBe("Fall break")
})

it("fits the longest endpoint names into a valid name", () => {
  const endpoint = { name: "🏠".repeat(80), latitude: 0, longitude: 0 }

  const name = getTripName({ origin: endpoint, destination: endpoint })

  expect(name).toMatch(/^🏠+… to 🏠+…$/u)
  expect(validateTripName(name).status).toBe("valid")
})
