import type { ReactElement } from "react"
import { View } from "react-native"

import { getGraySiteImage, getSiteImage } from "@/catalog/images"
import { CARD_COLORS } from "@/components/cards/card-colors"
import { CardImage } from "@/components/cards/card-image"
import { CardText } from "@/components/cards/card-text"
import { toPoints } from "@/components/cards/card-units"
import { getCardGrid } from "@/domain/card-grid"
import type { Site } from "@/domain/site"
import { formatInteger } from "@/domain/text"

const GRID_HEIGHT = 744
const CELL_GAP = 6
const UNVISITED_OPACITY = 0.24

interface CollectionCardGridProps {
  sites: Site[]
  visitedSiteIds: ReadonlySet<string>
  /** In pixels. */
  width: number
}

export function CollectionCardGrid({
  sites,
  visitedSiteIds,
  width,
}: CollectionCardGridProps): ReactElement {
  const grid = getCardGrid(sites, visitedSiteIds)
  // A row is one gap narrower than `width`, so that rounding never wraps its last cell.
  const cellSize = {
    width: toPoints(width / grid.columnCount - CELL_GAP),
    height: toPoints(GRID_HEIGHT / grid.rowCount - CELL_GAP),
  }

  return (
    <View className="flex-row flex-wrap justify-center" style={{ gap: toPoints(CELL_GAP) }}>
      {grid.sites.map((site) => {
        const isVisited = visitedSiteIds.has(site.id)
        return (
          <View key={site.id} style={[cellSize, { opacity: isVisited ? 1 : UNVISITED_OPACITY }]}>
            <CardImage
              isThumbnail
              source={isVisited ? getSiteImage(site) : getGraySiteImage(site)}
            />
          </View>
        )
      })}
      {grid.omittedCount > 0 && (
        <View className="justify-center" style={cellSize}>
          <CardText variant="title" size={26} color={CARD_COLORS.gold} className="text-center">
            {`+${formatInteger(grid.omittedCount)}`}
          </CardText>
        </View>
      )}
    </View>
  )
}
