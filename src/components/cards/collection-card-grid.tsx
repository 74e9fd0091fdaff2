import type { ReactElement } from "react"
import { View } from "react-native"

import { getGraySiteImage, getSiteImage } from "@/catalog/images"
import { CARD_COLORS, UNVISITED_TINTS } from "@/components/cards/card-colors"
import { CardImage } from "@/components/cards/card-image"
import { CardText } from "@/components/cards/card-text"
import { toPoints } from "@/components/cards/card-units"
import { getCardGrid } from "@/domain/card-grid"
import type { Site } from "@/domain/site"
import { formatInteger } from "@/domain/text"

const GRID_HEIGHT = 744
const CELL_GAP = 6

/** An unvisited site is gray and translucent, so that its style's color tints it. */
function SiteTile({ site, isVisited }: { site: Site; isVisited: boolean }): ReactElement {
  if (isVisited) {
    return <CardImage isThumbnail source={getSiteImage(site)} />
  }
  return (
    <View className="flex-1" style={{ backgroundColor: UNVISITED_TINTS[site.style] }}>
      <View className="flex-1 opacity-30">
        <CardImage isThumbnail source={getGraySiteImage(site)} />
      </View>
    </View>
  )
}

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
      {grid.sites.map((site) => (
        <View key={site.id} style={cellSize}>
          <SiteTile site={site} isVisited={visitedSiteIds.has(site.id)} />
        </View>
      ))}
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
