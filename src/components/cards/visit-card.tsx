import type { ReactElement } from "react"
import { View } from "react-native"

import { ArtGlassLayout } from "@/components/cards/art-glass-layout"
import { PosterLayout } from "@/components/cards/poster-layout"
import type { VisitCardLayoutProps } from "@/components/cards/visit-card-layout"
import type { CardLayout } from "@/domain/card"
import { formatCount } from "@/domain/text"
import { joinLabelParts } from "@/lib/accessibility"

interface VisitCardProps extends VisitCardLayoutProps {
  layout: CardLayout
}

export function VisitCard({ layout, ...layoutProps }: VisitCardProps): ReactElement {
  const { siteName, location, date, rating, excerpt } = layoutProps.content
  const label = joinLabelParts(
    `Card for ${siteName}`,
    location,
    date,
    formatCount(rating, "star"),
    excerpt,
  )

  return (
    <View accessible role="img" aria-label={label}>
      {layout === "poster" ? (
        <PosterLayout {...layoutProps} />
      ) : (
        <ArtGlassLayout {...layoutProps} />
      )}
    </View>
  )
}
