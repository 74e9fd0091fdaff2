import Download from "lucide-react-native/icons/download"
import Share from "lucide-react-native/icons/share"
import type { ReactElement, ReactNode } from "react"
import { ScrollView } from "react-native"

import { ImageTrackerContext } from "@/components/cards/card-image"
import { CardPreview } from "@/components/cards/card-preview"
import { ActionBar } from "@/components/ui/action-bar"
import { Button } from "@/components/ui/button"
import { useCardActions } from "@/hooks/use-card-actions"

interface CardComposerProps {
  card: ReactNode
  /** The image's file name is derived from this text. */
  fileTitle: string
  /** Shown below the card. */
  children: ReactNode
}

/** Previews `card`, and saves or shares that same view as an image. */
export function CardComposer({ card, fileTitle, children }: CardComposerProps): ReactElement {
  const { cardRef, imageTracker, runningAction, saveToPhotos, openShareSheet } =
    useCardActions(fileTitle)

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-3 pt-1 pb-3">
        <CardPreview cardRef={cardRef}>
          <ImageTrackerContext value={imageTracker}>{card}</ImageTrackerContext>
        </CardPreview>
        {children}
      </ScrollView>
      <ActionBar>
        <Button
          label={runningAction === "save" ? "Saving card…" : "Save to Photos"}
          icon={Download}
          variant="secondary"
          isBusy={runningAction === "save"}
          disabled={runningAction === "share"}
          className="grow px-2"
          onPress={saveToPhotos}
        />
        <Button
          label={runningAction === "share" ? "Sharing…" : "Share"}
          icon={Share}
          isBusy={runningAction === "share"}
          disabled={runningAction === "save"}
          className="min-w-28 grow px-2"
          onPress={openShareSheet}
        />
      </ActionBar>
    </>
  )
}
