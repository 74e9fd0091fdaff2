export interface PickedPhoto {
  uri: string
  /** The EXIF DateTimeOriginal tag. */
  exifDateTime?: string
}

/** `photos` is empty if the user cancels. */
export type PickResult = { status: "picked"; photos: PickedPhoto[] } | { status: "denied" }

export interface PhotoPicker {
  pickFromLibrary: (maxCount: number) => Promise<PickResult>
  takePhoto: () => Promise<PickResult>
  /** Returns, once, the result of a pick during which Android destroyed the activity. */
  getPendingResult: () => Promise<PickResult>
}
