import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { ScalePressable } from "@/components/ui/scale-pressable"
import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"
import { mergeClasses } from "@/lib/class-names"

interface ChipProps {
  label: string
  onPress: () => void
  /** A "button" chip navigates and has no selected state. */
  role?: "button" | "checkbox" | "radio"
  isSelected?: boolean
  /** Lifts the chip above a map or an image. */
  isElevated?: boolean
  leading?: ReactNode
}

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected,
  isElevated,
  leading,
}: ChipProps): ReactElement {
  const { haptics } = useServices()

  function handlePress(): void {
    haptics.playSelection()
    onPress()
  }

  // The pill is 40 points tall. The outer padding brings the touch target to 48.
  return (
    <ScalePressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      className="max-w-full py-1"
      onPress={handlePress}
    >
      <View
        className={mergeClasses(
          "min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full bg-muted px-3.5 py-2",
          isElevated && "bg-elevated shadow-sm",
          isSelected && "bg-primary",
        )}
      >
        {leading}
        <Text
          className={mergeClasses(
            "shrink text-sm font-medium",
            isSelected && "text-primary-foreground",
          )}
        >
          {label}
        </Text>
      </View>
    </ScalePressable>
  )
}
