import type { ReactElement } from "react"
import { View } from "react-native"

import { ORNAMENT_IMAGES } from "@/assets/images/ornaments"
import { STYLES } from "@/catalog/styles"
import { CARD_COLORS } from "@/components/cards/card-colors"
import { CardImage } from "@/components/cards/card-image"
import { CardText } from "@/components/cards/card-text"
import { toPoints } from "@/components/cards/card-units"
import type { Completion } from "@/domain/progress"
import type { SiteStyle } from "@/domain/site"

const STYLE_COLORS: Record<SiteStyle, string> = {
  prairie: CARD_COLORS.gold,
  usonian: CARD_COLORS.lightBlue,
  organic: CARD_COLORS.lightGreen,
}

interface CollectionCardStyleProps {
  style: SiteStyle
  completion: Completion
}

/** One style's ornament, count and bar. */
export function CollectionCardStyle({ style, completion }: CollectionCardStyleProps): ReactElement {
  const { visitedCount, totalCount } = completion
  const color = STYLE_COLORS[style]

  return (
    <View className="flex-1" style={{ gap: toPoints(16) }}>
      <View className="flex-row items-center" style={{ gap: toPoints(16) }}>
        <View style={{ width: toPoints(88), height: toPoints(88) }}>
          <CardImage source={ORNAMENT_IMAGES[style]} />
        </View>
        <View className="flex-1">
          <CardText variant="label" size={24} color={color}>
            {STYLES[style].title}
          </CardText>
          <CardText variant="title" size={38} color={CARD_COLORS.cream}>
            {`${visitedCount} / ${totalCount}`}
          </CardText>
        </View>
      </View>
      <View style={{ height: toPoints(10), backgroundColor: CARD_COLORS.gray }}>
        <View
          className="h-full"
          style={{ width: `${(100 * visitedCount) / totalCount}%`, backgroundColor: color }}
        />
      </View>
    </View>
  )
}
