import type { ReactElement } from "react"
import { Pressable, type PressableProps } from "react-native"
import {
  createAnimatedComponent,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated"

import { SPRING_CONFIG } from "@/lib/motion"

const PRESSED_SCALE = 0.96

const AnimatedPressable = createAnimatedComponent(Pressable)

export type ScalePressableProps = Omit<PressableProps, "style" | "onPressIn" | "onPressOut">

/** A button that shrinks slightly while it is pressed. */
export function ScalePressable(props: ScalePressableProps): ReactElement {
  const scale = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={animatedStyle}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
    />
  )
}
