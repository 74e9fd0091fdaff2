import { useEffect, useEffectEvent } from "react"

import { formatCount } from "@/domain/text"
import { MAX_PHOTOS_PER_VISIT } from "@/domain/visit"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useServices } from "@/hooks/use-services"
import { useToasts } from "@/hooks/use-toasts"
import type { PickResult } from "@/services/photo-picker"
import { StorageFullError } from "@/services/storage-full-error"
import type { PhotoSource, VisitEditorStore } from "@/stores/visit-editor-store"

interface PhotoPickerActions {
  addFromCamera: () => void
  addFromLibrary: () => void
}

/** Adds picked photos to `editor`, and tells the user about any that were left out. */
export function usePhotoPicker(editor: VisitEditorStore): PhotoPickerActions {
  const { photoPicker } = useServices()
  const { showError, showFailure, showPermissionError } = useToasts()
  const { runAction } = useAsyncAction()

  function getRemainingCount(): number {
    return MAX_PHOTOS_PER_VISIT - editor.getState().draft.photos.length
  }

  async function addPickResult(result: PickResult): Promise<void> {
    if (result.status === "denied") {
      showPermissionError("Camera access is off", "Allow it in Settings, or use your library.")
      return
    }
    // Some Android pickers ignore the selection limit.
    const acceptedPhotos = result.photos.slice(0, getRemainingCount())
    const errors = await editor.getState().addPhotos(acceptedPhotos)

    const omittedCount = result.photos.length - acceptedPhotos.length + errors.length
    const title = `${formatCount(omittedCount, "photo")} not added`
    const storageError = errors.find((error) => error instanceof StorageFullError)
    if (storageError) {
      showFailure(title, storageError)
    } else if (errors.length > 0) {
      showError(title, "The file is damaged or isn’t a kind of image that this phone can read.")
    } else if (omittedCount > 0) {
      showError(title, `A visit holds up to ${MAX_PHOTOS_PER_VISIT} photos.`)
    }
  }

  function pickPhotos(
    source: PhotoSource,
    failureTitle: string,
    openPicker: () => Promise<PickResult>,
  ): void {
    runAction(failureTitle, async () =>
      addPickResult(await editor.getState().runPicker(source, openPicker)),
    )
  }

  const recoverPendingPhotos = useEffectEvent(() => {
    if (editor.getState().isRestored) {
      pickPhotos("camera", "Couldn’t recover your last photo", photoPicker.getPendingResult)
    }
  })
  useEffect(() => recoverPendingPhotos(), [])

  return {
    addFromCamera: () => pickPhotos("camera", "Couldn’t open the camera", photoPicker.takePhoto),
    addFromLibrary: () =>
      pickPhotos("library", "Couldn’t open your photos", () =>
        photoPicker.pickFromLibrary(getRemainingCount()),
      ),
  }
}
