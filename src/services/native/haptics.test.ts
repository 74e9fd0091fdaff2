import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from "expo-haptics"
import { Platform } from "react-native"

import { haptics } from "@/services/native/haptics"

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}))

it.each([
  { method: "playSelection", iosFunction: selectionAsync },
  { method: "playSuccess", iosFunction: notificationAsync },
  { method: "playError", iosFunction: notificationAsync },
] as const)("$method uses the API that needs no permission", ({ method, iosFunction }) => {
  const expectedFunction = Platform.select<unknown>({
    ios: iosFunction,
    android: performAndroidHapticsAsync,
  })

  haptics[method]()

  expect(expectedFunction).toHaveBeenCalledTimes(1)
})
