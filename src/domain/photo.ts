import { type CalendarDate, isCalendarDate } from "@/domain/calendar-date"

const MAX_PHOTO_SIDE_PIXELS = 2048
export const PHOTO_JPEG_QUALITY = 0.8

export interface ImageSize {
  width: number
  height: number
}

/** Returns the longer side only, which preserves the aspect ratio, or null to keep the size. */
export function getPhotoResize({ width, height }: ImageSize): Partial<ImageSize> | null {
  if (Math.max(width, height) <= MAX_PHOTO_SIDE_PIXELS) {
    return null
  }
  return width >= height ? { width: MAX_PHOTO_SIDE_PIXELS } : { height: MAX_PHOTO_SIDE_PIXELS }
}

/** Parses EXIF's local "2026:10:12 14:03:59". A camera with an unset clock writes zeros. */
export function parseExifDate(exifDateTime: string | undefined): CalendarDate | undefined {
  const date = exifDateTime?.slice(0, "YYYY:MM:DD".length).replaceAll(":", "-")
  return date !== undefined && isCalendarDate(date) ? date : undefined
}
