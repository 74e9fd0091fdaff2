import { Asset, type PermissionResponse, requestPermissionsAsync } from "expo-media-library"
import { Platform } from "react-native"

import { photoLibrary } from "@/services/native/photo-library"

jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}))

const FILE_URI = "file:///cache/card.jpg"

function setPlatform(os: "ios" | "android", version: string | number) {
  jest.replaceProperty(Platform, "OS", os)
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version)
}

function setPermissionResponse(response: Partial<PermissionResponse>) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue(response as PermissionResponse)
}

function getSavedUris() {
  return jest.mocked(Asset).create.mock.calls.map(([uri]) => uri)
}

describe.each([
  { name: "iOS", os: "ios", version: "26.0" },
  { name: "Android 10", os: "android", version: 29 },
] as const)("on $name", ({ os, version }) => {
  beforeEach(() => setPlatform(os, version))

  it("asks for add-only permission", async () => {
    setPermissionResponse({ granted: true })

    await photoLibrary.saveImage(FILE_URI)

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, [])
  })

  it("saves the file once permission is granted", async () => {
    setPermissionResponse({ granted: true })

    expect(await photoLibrary.saveImage(FILE_URI)).toEqual({ status: "saved" })
    expect(getSavedUris()).toEqual([FILE_URI])
  })

  it("saves nothing when permission is denied", async () => {
    setPermissionResponse({ granted: false })

    expect(await photoLibrary.saveImage(FILE_URI)).toEqual({ status: "denied" })
    expect(getSavedUris()).toEqual([])
  })
})

it("saves without asking on Android 11", async () => {
  setPlatform("android", 30)

  await photoLibrary.saveImage(FILE_URI)

  expect(requestPermissionsAsync).not.toHaveBeenCalled()
  expect(getSavedUris()).toEqual([FILE_URI])
})
