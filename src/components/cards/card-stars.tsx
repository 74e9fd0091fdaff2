import Star from "lucide-react-native/icons/star"
import type { ReactElement } from "react"
import { View } from "react-native"

import { toPoints } from "@/components/cards/card-units"
import { RATINGS } from "@/domain/visit"

export function CardStars({ rating, color }: { rating: number; color: string }): ReactElement {
  return (
    <View className="flex-row justify-center" style={{ gap: toPoints(8) }}>
      {RATINGS.map((value) => (
        <Star
          key={value}
          size={toPoints(42)}
          strokeWidth={1.5}
          color={color}
          fill={value <= rating ? color : "none"}
        />
      ))}
    </View>
  )
}
