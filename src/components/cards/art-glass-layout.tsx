import type { ReactElement } from "react"
import { View } from "react-native"

import { CardCanvas } from "@/components/cards/card-canvas"
import { ART_GLASS_GRADIENTS, CARD_COLORS } from "@/components/cards/card-colors"
import { CardImage } from "@/components/cards/card-image"
import { CardStars } from "@/components/cards/card-stars"
import { CardText } from "@/components/cards/card-text"
import { FRAME_WIDTH, STROKE_WIDTH, toPoints } from "@/components/cards/card-units"
import { OrnamentView } from "@/components/cards/ornament-view"
import { SIDELIGHT_WIDTH, SIDELIGHTS, SILL_HEIGHT } from "@/components/cards/ornaments/sidelights"
import { getNameFontSize, type VisitCardLayoutProps } from "@/components/cards/visit-card-layout"

const PICTURE_MARGIN = 20
const TEXT_PADDING = 36
const TEXT_WIDTH = FRAME_WIDTH - 2 * (SIDELIGHT_WIDTH + TEXT_PADDING)
const { ink, red } = CARD_COLORS

/** A leaded window. The picture takes the height that the text leaves. */
export function ArtGlassLayout({
  content,
  pictureSource,
  onPictureError,
}: VisitCardLayoutProps): ReactElement {
  const { siteName, style, location, date, rating, excerpt } = content
  const nameFontSize = getNameFontSize(siteName, TEXT_WIDTH)

  return (
    <CardCanvas gradient={ART_GLASS_GRADIENTS[style]} frameColor={ink}>
      <View className="flex-1" style={{ marginHorizontal: toPoints(SIDELIGHT_WIDTH) }}>
        <View
          className="flex-1"
          style={{
            margin: toPoints(PICTURE_MARGIN),
            borderWidth: toPoints(STROKE_WIDTH),
            borderColor: ink,
          }}
        >
          <CardImage source={pictureSource} onError={onPictureError} />
        </View>
        <View style={{ height: toPoints(STROKE_WIDTH), backgroundColor: ink }} />
        <View style={{ padding: toPoints(TEXT_PADDING), gap: toPoints(20) }}>
          <View>
            <CardText variant="title" size={nameFontSize} color={ink} className="text-center">
              {siteName}
            </CardText>
            <CardText variant="label" size={28} color={ink} className="text-center">
              {location}
            </CardText>
          </View>
          <CardStars rating={rating} color={red} />
          {excerpt !== "" && (
            <CardText variant="excerpt" size={38} color={ink} className="text-center">
              {excerpt}
            </CardText>
          )}
        </View>
        <View className="justify-center" style={{ height: toPoints(SILL_HEIGHT) }}>
          <CardText variant="label" size={28} color={ink} className="text-center">
            {date}
          </CardText>
        </View>
      </View>
      <View className="absolute inset-0">
        <OrnamentView ornament={SIDELIGHTS[style]} strokeColor={ink} />
      </View>
    </CardCanvas>
  )
}
