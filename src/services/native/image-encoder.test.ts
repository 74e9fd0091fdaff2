import { ImageManipulator } from "expo-image-manipulator"

import { getPhotoResize, type ImageSize } from "@/domain/photo"
import { imageEncoder } from "@/services/native/image-encoder"

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}))

/** Names each saved file after its size and options, and tracks the objects that hold a bitmap. */
function mockSourceImage(sourceSize: ImageSize, saveError?: Error) {
  const unreleasedObjects = new Set<object>()
  const aspectRatio = sourceSize.width / sourceSize.height
  let size = sourceSize

  function createSharedObject(members: object) {
    unreleasedObjects.add(members)
    return { ...members, release: () => unreleasedObjects.delete(members) }
  }

  function createImage({ width, height }: ImageSize) {
    const saveAsync = async ({ format, compress }: { format: string; compress: number }) =>
      saveError ? Promise.reject(saveError) : { uri: `${width}x${height}-${compress}.${format}` }
    return createSharedObject({ width, height, saveAsync })
  }

  const context = createSharedObject({
    renderAsync: async () => createImage(size),
    resize: ({ width = 0, height = 0 }) => {
      size = { width: width || height * aspectRatio, height: height || width / aspectRatio }
      return context
    },
  })
  jest.spyOn(ImageManipulator, "manipulate").mockReturnValue(context as never)
  return { unreleasedObjects }
}

function encodePhoto() {
  return imageEncoder.encodeJpeg("file:///a.heic", { quality: 0.8, getResize: getPhotoResize })
}

it.each([
  { width: 4032, height: 3024, expectedUri: "2048x1536-0.8.jpeg" },
  { width: 3024, height: 4032, expectedUri: "1536x2048-0.8.jpeg" },
  { width: 640, height: 480, expectedUri: "640x480-0.8.jpeg" },
])("saves a $width by $height image as $expectedUri", async ({ expectedUri, ...size }) => {
  mockSourceImage(size)

  expect(await encodePhoto()).toBe(expectedUri)
})

it("releases every bitmap after saving", async () => {
  const { unreleasedObjects } = mockSourceImage({ width: 4032, height: 3024 })

  await encodePhoto()

  expect(unreleasedObjects.size).toBe(0)
})

it("releases every bitmap when saving fails", async () => {
  const saveError = new Error("Writing the image failed")
  const { unreleasedObjects } = mockSourceImage({ width: 4032, height: 3024 }, saveError)

  await expect(encodePhoto()).rejects.toBe(saveError)

  expect(unreleasedObjects.size).toBe(0)
})
