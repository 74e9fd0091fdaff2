import { type ReactElement, useEffect } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"

import { SPRING_CONFIG } from "@/lib/motion"
import { type ThemeColor, useThemeColor } from "@/lib/theme"

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string
  /** From 0 to 1. */
  fraction: number
  color?: ThemeColor
}

export function ProgressBar({
  label,
  fraction,
  color = "primary",
}: ProgressBarProps): ReactElement {
  const backgroundColor = useThemeColor(color)
  const percent = fraction * 100
  const filledPercent = useSharedValue(0)
  const fillStyle = useAnimatedStyle(() => ({ width: `${filledPercent.get()}%` }))

  useEffect(() => {
    filledPercent.set(withSpring(percent, { ...SPRING_CONFIG, overshootClamping: true }))
  }, [filledPercent, percent])

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full bg-muted"
    >
      <Animated.View className="h-full rounded-full" style={[{ backgroundColor }, fillStyle]} />
    </View>
  )
}
