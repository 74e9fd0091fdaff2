import { type ReactElement, type ReactNode, type Ref, useState } from "react"
import { type LayoutChangeEvent, View } from "react-native"

import { CARD_COLORS } from "@/components/cards/card-colors"
import { toPoints } from "@/components/cards/card-units"
import { CARD_SIZE } from "@/domain/card"

interface CardPreviewProps {
  /** Receives the view to capture. */
  cardRef: Ref<View>
  children: ReactNode
}

/** Fits a card into the available space. Only its parent is scaled, so a capture has full size. */
export function CardPreview({ cardRef, children }: CardPreviewProps): ReactElement {
  const [scale, setScale] = useState(0)
  const width = toPoints(CARD_SIZE.width)
  const height = toPoints(CARD_SIZE.height)

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / width, layout.height / height))
  }

  return (
    <View className="mx-4 min-h-56 grow items-center justify-center" onLayout={updateScale}>
      <View className="absolute shadow-lg" style={{ width, height, transform: [{ scale }] }}>
        {/* A capture needs a native view of its own, and JPEG needs an opaque background. */}
        <View ref={cardRef} collapsable={false} style={{ backgroundColor: CARD_COLORS.ink }}>
          {children}
        </View>
      </View>
    </View>
  )
}
