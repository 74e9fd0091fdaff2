import { LinearGradient } from "expo-linear-gradient"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import type { Gradient } from "@/components/cards/card-colors"
import { FRAME_INSET, toPoints } from "@/components/cards/card-units"
import { OrnamentView } from "@/components/cards/ornament-view"
import { createFrame } from "@/components/cards/ornaments/frame"
import { CARD_SIZE } from "@/domain/card"

interface CardCanvasProps {
  gradient: Gradient
  frameColor: string
  /** Laid out inside the frame. */
  children: ReactNode
}

/** The background and the geometric border of every card. */
export function CardCanvas({ gradient, frameColor, children }: CardCanvasProps): ReactElement {
  return (
    <View style={{ width: toPoints(CARD_SIZE.width), height: toPoints(CARD_SIZE.height) }}>
      <LinearGradient colors={gradient} style={StyleSheet.absoluteFill} />
      <View className="flex-1" style={{ margin: toPoints(FRAME_INSET) }}>
        {children}
      </View>
      <View className="absolute inset-0">
        <OrnamentView ornament={createFrame(frameColor)} strokeColor={frameColor} />
      </View>
    </View>
  )
}
