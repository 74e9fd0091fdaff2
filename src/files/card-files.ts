import type { View } from "react-native"

import { CARD_SIZE, createCardFileName, getCardResize } from "@/domain/card"
import { discardFiles } from "@/files/cleanup"
import { assertFreeSpace } from "@/files/free-space"
import { isCompleteJpeg } from "@/files/jpeg"
import { getTemporaryPath } from "@/files/temporary-files"
import type { FilePath } from "@/services/file-system"
import type { SaveImageResult } from "@/services/photo-library"
import type { Services } from "@/services/services"
import { StorageFullError } from "@/services/storage-full-error"

const CARD_JPEG_OPTIONS = { quality: 0.95, getResize: getCardResize }
/** An upper estimate of the capture, the final file and the photo library's copy. */
const CARD_RESERVE_BYTES = 5_000_000
const SUFFIX_LENGTH = 6

async function createCardFile(
  { fileSystem, viewCapture, imageEncoder, createId }: Services,
  view: View,
  title: string,
): Promise<FilePath> {
  assertFreeSpace(fileSystem, CARD_RESERVE_BYTES)
  // A unique name, because another app may still be reading a card that was shared earlier.
  const path = getTemporaryPath(createCardFileName(title, createId().slice(0, SUFFIX_LENGTH)))
  try {
    await fileSystem.moveFromUri(await viewCapture.captureJpeg(view, CARD_SIZE), path)
    // iOS captures in points, so rounding at a fractional pixel ratio can add a pixel.
    const jpegUri = await imageEncoder.encodeJpeg(fileSystem.getUri(path), CARD_JPEG_OPTIONS)
    await fileSystem.moveFromUri(jpegUri, path)
    if (!isCompleteJpeg(fileSystem, path)) {
      throw new StorageFullError(`path=${path} was truncated during encoding`)
    }
    return path
  } catch (error) {
    discardFiles(fileSystem, [path])
    throw error
  }
}

/** Leaves the file for the receiving app to read. The next launch deletes it. */
export async function shareCard(services: Services, view: View, title: string): Promise<void> {
  const path = await createCardFile(services, view, title)
  await services.sharing.shareFile(services.fileSystem.getUri(path), "image/jpeg")
}

export async function saveCard(
  services: Services,
  view: View,
  title: string,
): Promise<SaveImageResult> {
  const path = await createCardFile(services, view, title)
  try {
    return await services.photoLibrary.saveImage(services.fileSystem.getUri(path))
  } finally {
    discardFiles(services.fileSystem, [path])
  }
}
