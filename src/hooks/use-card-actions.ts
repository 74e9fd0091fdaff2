import { type RefObject, useRef, useState } from "react"
import type { View } from "react-native"

import { saveCard, shareCard } from "@/files/card-files"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useServices } from "@/hooks/use-services"
import { useToasts } from "@/hooks/use-toasts"
import { createImageTracker, type ImageTracker } from "@/lib/image-tracker"

type CardAction = "save" | "share"

interface CardActions {
  /** For the view to capture. */
  cardRef: RefObject<View | null>
  /** For the images inside that view. */
  imageTracker: ImageTracker
  runningAction: CardAction | null
  saveToPhotos: () => void
  openShareSheet: () => void
}

export function useCardActions(fileTitle: string): CardActions {
  const services = useServices()
  const { showSuccess, showError, showPermissionError } = useToasts()
  const { isRunning, runAction } = useAsyncAction()
  const cardRef = useRef<View>(null)
  const [imageTracker] = useState(createImageTracker)
  const [latestAction, setLatestAction] = useState<CardAction | null>(null)

  function runWhenDisplayed(action: CardAction, exportCard: (view: View) => Promise<void>): void {
    const failureTitle = `Couldn’t ${action} the card`
    runAction(failureTitle, async () => {
      setLatestAction(action)
      const displayResult = await imageTracker.waitForImages()
      // The ref is null if the user closed the screen during the wait.
      if (!cardRef.current) {
        return
      }
      if (displayResult === "displayed") {
        await exportCard(cardRef.current)
      } else {
        showError(failureTitle, "A picture on it didn’t load. Please try again.")
      }
    })
  }

  async function saveAndShowResult(view: View): Promise<void> {
    const { status } = await saveCard(services, view, fileTitle)
    if (status === "saved") {
      showSuccess("Saved to Photos")
    } else {
      showPermissionError("Photos access is off", "Allow it in Settings, or use Share instead.")
    }
  }

  return {
    cardRef,
    imageTracker,
    runningAction: isRunning ? latestAction : null,
    saveToPhotos: () => runWhenDisplayed("save", saveAndShowResult),
    openShareSheet: () => runWhenDisplayed("share", (view) => shareCard(services, view, fileTitle)),
  }
}
