import { photoPicker } from "@/services/native/photo-picker"

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}))

const ImagePicker = jest.requireMock("expo-image-picker")

const PICKED_RESPONSE = { canceled: false, assets: [{ uri: "file:///a.jpg", exif: null }] }
const ONE_PHOTO = { status: "picked", photos: [{ uri: "file:///a.jpg" }] }
const NO_PHOTOS = { status: "picked", photos: [] }

function createCodedError(code: string) {
  return Object.assign(new Error("launchCameraAsync has been rejected"), { code })
}

describe("pickFromLibrary", () => {
  it("keeps a photo's EXIF date and drops its location", async () => {
    const exif = { DateTimeOriginal: "2026:10:12 14:03:59", GPSLatitude: 41.79 }
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: "file:///a.heic", exif }],
    })

    expect(await photoPicker.pickFromLibrary(10)).toEqual({
      status: "picked",
      photos: [{ uri: "file:///a.heic", exifDateTime: "2026:10:12 14:03:59" }],
    })
  })

  it("limits the selection to maxCount images", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESPONSE)

    await photoPicker.pickFromLibrary(3)

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: ["images"], selectionLimit: 3 }),
    )
  })

  it("returns no photos when the user cancels", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })

    expect(await photoPicker.pickFromLibrary(10)).toEqual(NO_PHOTOS)
  })
})

describe("takePhoto", () => {
  beforeEach(() => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
    ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESPONSE)
  })

  it("returns a photo that has no EXIF data", async () => {
    expect(await photoPicker.takePhoto()).toEqual(ONE_PHOTO)
  })

  it("reports refused camera access", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })

    expect(await photoPicker.takePhoto()).toEqual({ status: "denied" })
  })

  it("reports refused storage access, which the camera needs through Android 9", async () => {
    const error = createCodedError("ERR_USER_REJECTED_PERMISSIONS")
    ImagePicker.launchCameraAsync.mockRejectedValue(error)

    expect(await photoPicker.takePhoto()).toEqual({ status: "denied" })
  })

  it("rejects when no camera app is installed", async () => {
    const error = createCodedError("ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT")
    ImagePicker.launchCameraAsync.mockRejectedValue(error)

    await expect(photoPicker.takePhoto()).rejects.toBe(error)
  })
})

describe("getPendingResult", () => {
  it("recovers a photo after Android destroyed the activity", async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESPONSE)

    expect(await photoPicker.getPendingResult()).toEqual(ONE_PHOTO)
  })

  it("returns no photos when no pick is pending", async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null)

    expect(await photoPicker.getPendingResult()).toEqual(NO_PHOTOS)
  })

  it("rejects when the pending pick failed", async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: "ERR_READ", message: "Unreadable" })

    await expect(photoPicker.getPendingResult()).rejects.toThrow("code=ERR_READ")
  })
})
