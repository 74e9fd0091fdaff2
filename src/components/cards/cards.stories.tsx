import type { Meta } from "@storybook/react-native-web-vite"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { ORNAMENT_IMAGES } from "@/assets/images/ornaments"
import { getSiteImage } from "@/catalog/images"
import { BUILT_IN_SITES } from "@/catalog/sites"
import { STYLES } from "@/catalog/styles"
import { CardPreview } from "@/components/cards/card-preview"
import { CollectionCard } from "@/components/cards/collection-card"
import { VisitCard } from "@/components/cards/visit-card"
import { type CardLayout, getVisitCardContent } from "@/domain/card"
import { getProgress } from "@/domain/progress"
import { getVisitedSiteIds } from "@/domain/visit"
import { buildVisit } from "@dev/scenarios/records"

export default { title: "Cards" } satisfies Meta

const COVER_SITES = BUILT_IN_SITES.filter((site) => site.id === STYLES[site.style].coverSiteId)
const NOTES = "Late sun through the living room glass. Stayed until they locked up."

function CardSlot({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="mb-4 h-80 w-72">
      <CardPreview cardRef={null}>{children}</CardPreview>
    </View>
  )
}

function VisitCards({
  layout,
  isMinimal,
}: {
  layout: CardLayout
  isMinimal?: boolean
}): ReactElement {
  const visit = buildVisit({ notes: isMinimal ? "" : NOTES })
  return (
    <View className="flex-row flex-wrap">
      {COVER_SITES.map((site) => (
        <CardSlot key={site.id}>
          <VisitCard
            layout={layout}
            content={getVisitCardContent(visit, site)}
            pictureSource={isMinimal ? ORNAMENT_IMAGES[site.style] : getSiteImage(site)}
          />
        </CardSlot>
      ))}
    </View>
  )
}

export function ArtGlass(): ReactElement {
  return <VisitCards layout="art-glass" />
}

export function ArtGlassWithoutPhoto(): ReactElement {
  return <VisitCards layout="art-glass" isMinimal />
}

export function Poster(): ReactElement {
  return <VisitCards layout="poster" />
}

export function PosterWithoutPhoto(): ReactElement {
  return <VisitCards layout="poster" isMinimal />
}

export function Collection(): ReactElement {
  const visits = BUILT_IN_SITES.filter((site) => site.isWorldHeritage).map((site) =>
    buildVisit({ siteId: site.id }),
  )
  return (
    <CardSlot>
      <CollectionCard
        sites={BUILT_IN_SITES}
        visitedSiteIds={getVisitedSiteIds(visits)}
        progress={getProgress(BUILT_IN_SITES, visits)}
      />
    </CardSlot>
  )
}
