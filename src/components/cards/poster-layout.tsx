import type { ReactElement } from "react"
import { View } from "react-native"

import { CardCanvas } from "@/components/cards/card-canvas"
import { CARD_COLORS, POSTER_GRADIENTS } from "@/components/cards/card-colors"
import { CardImage } from "@/components/cards/card-image"
import { CardStars } from "@/components/cards/card-stars"
import { CardText } from "@/components/cards/card-text"
import { FRAME_WIDTH, toPoints } from "@/components/cards/card-units"
import { OrnamentView } from "@/components/cards/ornament-view"
import { FRIEZES } from "@/components/cards/ornaments/friezes"
import { getNameFontSize, type VisitCardLayoutProps } from "@/components/cards/visit-card-layout"

const TEXT_PADDING = 48
const TEXT_WIDTH = FRAME_WIDTH - 2 * TEXT_PADDING
const { cream, gold } = CARD_COLORS

/** A picture above a frieze and large type. The picture takes the height that the text leaves. */
export function PosterLayout({
  content,
  pictureSource,
  onPictureError,
}: VisitCardLayoutProps): ReactElement {
  const { siteName, style, location, date, rating, excerpt } = content

  return (
    <CardCanvas gradient={POSTER_GRADIENTS[style]} frameColor={gold}>
      <View className="flex-1">
        <CardImage source={pictureSource} onError={onPictureError} />
      </View>
      <OrnamentView ornament={FRIEZES[style]} />
      <View
        style={{
          paddingHorizontal: toPoints(TEXT_PADDING),
          paddingVertical: toPoints(36),
          gap: toPoints(24),
        }}
      >
        <View>
          <CardText variant="title" size={getNameFontSize(siteName, TEXT_WIDTH)} color={cream}>
            {siteName}
          </CardText>
          <CardText variant="label" size={30} color={gold}>
            {location}
          </CardText>
        </View>
        {excerpt !== "" && (
          <CardText variant="excerpt" size={40} color={cream}>
            {excerpt}
          </CardText>
        )}
        <View className="flex-row items-center">
          <CardText variant="label" size={28} color={cream} className="flex-1">
            {date}
          </CardText>
          <CardStars rating={rating} color={gold} />
        </View>
      </View>
    </CardCanvas>
  )
}
