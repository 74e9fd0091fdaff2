import { getPhotoResize, PHOTO_JPEG_QUALITY } from "@/domain/photo"
import type { UserData } from "@/domain/user-data"
import type { VisitPhoto } from "@/domain/visit"
import { cleanDirectory, discardFiles } from "@/files/cleanup"
import { assertFreeSpace } from "@/files/free-space"
import { isCompleteJpeg } from "@/files/jpeg"
import type { FilePath, FileSystem } from "@/services/file-system"
import type { Services } from "@/services/services"
import { StorageFullError } from "@/services/storage-full-error"

const PHOTO_DIRECTORY_NAME = "photos"
/** An upper estimate of one resized photo. */
const PHOTO_RESERVE_BYTES = 5_000_000

/** `generatedId` must come from `createId`, never from a user or a file. */
export function createPhotoFileUri(generatedId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${generatedId}.jpg`
}

export function getPhotoPath(photo: VisitPhoto): FilePath {
  return `documents/${photo.fileUri}`
}

/** Resizes the image at `sourceUri`, drops its metadata and stores it in the documents directory. */
export async function storePhoto(
  { fileSystem, imageEncoder, createId }: Services,
  sourceUri: string,
): Promise<VisitPhoto> {
  assertFreeSpace(fileSystem, PHOTO_RESERVE_BYTES)
  const jpegUri = await imageEncoder.encodeJpeg(sourceUri, {
    quality: PHOTO_JPEG_QUALITY,
    getResize: getPhotoResize,
  })

  const id = createId()
  const photo = { id, fileUri: createPhotoFileUri(id) }
  await fileSystem.moveFromUri(jpegUri, getPhotoPath(photo))

  // Android's encoder reports success after a full disk has truncated its output.
  if (!isCompleteJpeg(fileSystem, getPhotoPath(photo))) {
    discardPhotos(fileSystem, [photo])
    throw new StorageFullError(`fileUri=${photo.fileUri} was truncated during encoding`)
  }
  return photo
}

/** Deletes the files of `photos`, except those that `retainedPhotos` also refer to. */
export function discardPhotos(
  fileSystem: FileSystem,
  photos: VisitPhoto[],
  retainedPhotos: VisitPhoto[] = [],
): void {
  const retainedPaths = new Set(retainedPhotos.map(getPhotoPath))
  const obsoletePaths = photos.map(getPhotoPath).filter((path) => !retainedPaths.has(path))
  discardFiles(fileSystem, obsoletePaths)
}

/** Must run before any editor or import starts, since their new files have no row yet. */
export function deleteOrphanedPhotos(fileSystem: FileSystem, { visits, drafts }: UserData): void {
  const referencedPaths = [...visits, ...drafts].flatMap(({ photos }) => photos.map(getPhotoPath))
  cleanDirectory(fileSystem, `documents/${PHOTO_DIRECTORY_NAME}`, new Set(referencedPaths))
}

/** Deletes the photo picker's full-size copies, which still hold their location metadata. */
export function deletePickedOriginals(fileSystem: FileSystem, { drafts }: UserData): void {
  // A restored draft may still claim the photo that the camera took while the app was destroyed.
  if (drafts.length === 0) {
    cleanDirectory(fileSystem, "cache/ImagePicker")
  }
}
