import Star from "lucide-react-native/icons/star"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { formatCount } from "@/domain/text"
import { RATINGS } from "@/domain/visit"

export function RatingStar({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon
      glyph={Star}
      size={size}
      strokeWidth={1.5}
      color={isFilled ? "accent" : "muted-foreground"}
      isFilled={isFilled}
    />
  )
}

export function RatingStars({
  rating,
  size = 14,
}: {
  rating: number
  size?: number
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={formatCount(rating, "star")}
      className="flex-row gap-0.5"
    >
      {RATINGS.map((value) => (
        <RatingStar key={value} isFilled={value <= rating} size={size} />
      ))}
    </View>
  )
}
