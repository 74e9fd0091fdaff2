import { Linking, Platform } from "react-native"

import { locationProvider } from "@/services/native/location-provider"

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}))

const Location = jest.requireMock("expo-location")

const GRANTED = { status: "granted", granted: true }
const DENIED = { status: "denied", granted: false }
const POSITION = { coords: { latitude: 41.88, longitude: -87.63, altitude: 181, accuracy: 65 } }

it.each([
  [{ ...GRANTED, ios: { accuracy: "full" } }, false],
  [{ ...GRANTED, ios: { accuracy: "reduced" } }, true],
  [{ ...GRANTED, android: { accuracy: "fine" } }, false],
  [{ ...GRANTED, android: { accuracy: "coarse" } }, true],
])("reads %j as isApproximate=%s", async (response, isApproximate) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response)

  expect(await locationProvider.getPermission()).toEqual({ status: "granted", isApproximate })
})

it.each(["denied", "undetermined"])("reports a permission that is %s", async (status) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, granted: false })

  expect(await locationProvider.getPermission()).toEqual({ status })
})

it("does not prompt again after approximate access was granted", async () => {
  const response = { ...GRANTED, android: { accuracy: "coarse" } }
  Location.getForegroundPermissionsAsync.mockResolvedValue(response)

  await locationProvider.requestPermission()

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
})

it("prompts despite canAskAgain=false, which Android only infers", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ ...DENIED, canAskAgain: false })
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED)

  expect(await locationProvider.requestPermission()).toMatchObject({ status: "granted" })
})

it("returns null without a recent position", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null)

  expect(await locationProvider.getLastKnownPosition(60_000)).toBeNull()
})

it("keeps only the latitude and longitude of a position", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION)

  const position = await locationProvider.getCurrentPosition({ mayPrompt: true })

  expect(position).toEqual({ latitude: 41.88, longitude: -87.63 })
})

it("suppresses Android's settings dialog for an automatic request", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION)

  await locationProvider.getCurrentPosition({ mayPrompt: false })

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  )
})

it("opens the system settings in the way that the platform supports", async () => {
  const expectedFunction = Platform.select<unknown>({
    ios: jest.spyOn(Linking, "openSettings"),
    android: jest.spyOn(Linking, "sendIntent"),
  })

  await locationProvider.openServicesSettings()

  expect(expectedFunction).toHaveBeenCalledTimes(1)
})
