import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator"

import type { ImageEncoder } from "@/services/image-encoder"

export const imageEncoder: ImageEncoder = {
  encodeJpeg: async (sourceUri, { quality, getResize }) => {
    const context = ImageManipulator.manipulate(sourceUri)
    let original: ImageRef | undefined
    let resized: ImageRef | undefined
    try {
      // Only the rendered image has the EXIF rotation applied to its width and height.
      original = await context.renderAsync()
      const size = getResize({ width: original.width, height: original.height })
      if (size) {
        resized = await context.resize(size).renderAsync()
      }
      const image = resized ?? original
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })
      return uri
    } finally {
      resized?.release()
      original?.release()
      context.release()
    }
  },
}
