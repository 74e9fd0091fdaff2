import type { ReactElement } from "react"
import { Pressable, View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"
import { mergeClasses } from "@/lib/class-names"
import { SPRING_CONFIG } from "@/lib/motion"

/** The track's inner width minus the thumb's, in points. */
const THUMB_OFFSET = 20

interface SwitchProps {
  label: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

/** A switch and its label, as one touch target. */
export function Switch({ label, isChecked, onChange }: SwitchProps): ReactElement {
  const { haptics } = useServices()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isChecked ? THUMB_OFFSET : 0, SPRING_CONFIG) }],
  }))

  function handlePress(): void {
    haptics.playSelection()
    onChange(!isChecked)
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      className="min-h-12 max-w-full flex-row items-center gap-2 active:opacity-60"
      onPress={handlePress}
    >
      <Text className="shrink text-sm font-medium">{label}</Text>
      <View
        className={mergeClasses(
          "w-12 rounded-full border-2 border-muted-foreground p-0.5",
          isChecked && "border-primary bg-primary",
        )}
      >
        <Animated.View
          className={mergeClasses(
            "size-5 rounded-full bg-muted-foreground",
            isChecked && "bg-primary-foreground",
          )}
          style={thumbStyle}
        />
      </View>
    </Pressable>
  )
}
