import type { ImageEncoder } from "@/services/image-encoder"

export const imageEncoder: ImageEncoder = {
  encodeJpeg: async (sourceUri, { quality, getResize }) => {
    const original = await createImageBitmap(await (await fetch(sourceUri)).blob())
    const size = getResize({ width: original.width, height: original.height })
    const resized = await createImageBitmap(original, {
      resizeWidth: size?.width,
      resizeHeight: size?.height,
      resizeQuality: "high",
    })
    const canvas = new OffscreenCanvas(resized.width, resized.height)
    canvas.getContext("2d")?.drawImage(resized, 0, 0)
    return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg", quality }))
  },
}
