import type { ReactElement } from "react"
import { View } from "react-native"

import { STYLES } from "@/catalog/styles"
import { CardCanvas } from "@/components/cards/card-canvas"
import { CARD_COLORS, COLLECTION_GRADIENT } from "@/components/cards/card-colors"
import { CardText } from "@/components/cards/card-text"
import { FRAME_WIDTH, toPoints } from "@/components/cards/card-units"
import { CollectionCardGrid } from "@/components/cards/collection-card-grid"
import { CollectionCardStyle } from "@/components/cards/collection-card-style"
import { getCollectionCaption } from "@/domain/card"
import { formatCompletion, type Progress } from "@/domain/progress"
import { type Site, SITE_STYLES } from "@/domain/site"
import { joinLabelParts } from "@/lib/accessibility"

const PADDING = 36
const { cream, gold } = CARD_COLORS

interface CollectionCardProps {
  sites: Site[]
  visitedSiteIds: ReadonlySet<string>
  progress: Progress
}

function getAccessibilityLabel({ overall, styles }: Progress): string {
  return joinLabelParts(
    `Card for your collection, ${formatCompletion(overall)}`,
    ...SITE_STYLES.map((style) => `${STYLES[style].title} ${formatCompletion(styles[style])}`),
  )
}

export function CollectionCard({
  sites,
  visitedSiteIds,
  progress,
}: CollectionCardProps): ReactElement {
  return (
    <View accessible role="img" aria-label={getAccessibilityLabel(progress)}>
      <CardCanvas gradient={COLLECTION_GRADIENT} frameColor={gold}>
        <View className="flex-1 justify-between" style={{ padding: toPoints(PADDING) }}>
          <View>
            <CardText variant="label" size={28} color={gold} className="text-center">
              My Frank Lloyd Wright collection
            </CardText>
            <CardText variant="title" size={124} color={cream} className="text-center">
              {`${progress.overall.visitedCount} / ${progress.overall.totalCount}`}
            </CardText>
            <View style={{ marginTop: toPoints(-20) }}>
              <CardText variant="excerpt" size={38} color={cream} className="text-center">
                {getCollectionCaption(progress.overall)}
              </CardText>
            </View>
          </View>
          <CollectionCardGrid
            sites={sites}
            visitedSiteIds={visitedSiteIds}
            width={FRAME_WIDTH - 2 * PADDING}
          />
          <View className="flex-row" style={{ gap: toPoints(32) }}>
            {SITE_STYLES.map((style) => (
              <CollectionCardStyle key={style} style={style} completion={progress.styles[style]} />
            ))}
          </View>
        </View>
      </CardCanvas>
    </View>
  )
}
