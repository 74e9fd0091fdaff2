import type { ImageSize } from "@/domain/photo"

interface JpegOptions {
  /** From 0 to 1. */
  quality: number
  /** Receives the size after EXIF rotation. An omitted side follows the aspect ratio. */
  getResize: (size: ImageSize) => Partial<ImageSize> | null
}

export interface ImageEncoder {
  /** Writes the pixels, without any metadata, to a temporary file and returns its URI. */
  encodeJpeg: (sourceUri: string, options: JpegOptions) => Promise<string>
}
