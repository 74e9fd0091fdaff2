import type { ReactElement } from "react"

import { CardComposer } from "@/components/cards/card-composer"
import { CollectionCard } from "@/components/cards/collection-card"
import { CloseButton } from "@/components/ui/back-button"
import { Screen } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useProgress } from "@/hooks/use-progress"
import { useSites, useVisitedSiteIds } from "@/hooks/use-sites"

export function CollectionCardScreen(): ReactElement {
  const sites = useSites()
  const visitedSiteIds = useVisitedSiteIds()
  const progress = useProgress()

  return (
    <Screen title="Collection card" leading={<CloseButton />}>
      <CardComposer
        fileTitle="Collection"
        card={<CollectionCard sites={sites} visitedSiteIds={visitedSiteIds} progress={progress} />}
      >
        <Text variant="secondary" className="px-8 pb-2 text-center">
          Each site lights up once you’ve visited it. Your photos, notes and dates stay off this
          card.
        </Text>
      </CardComposer>
    </Screen>
  )
}
