import type { ReactElement } from "react"
import { View } from "react-native"

import { ScalePressable } from "@/components/ui/scale-pressable"
import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"
import { mergeClasses } from "@/lib/class-names"

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { haptics } = useServices()

  function selectValue(newValue: Value): void {
    haptics.playSelection()
    onChange(newValue)
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-full flex-row self-center rounded-full bg-card px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <ScalePressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            className="shrink py-1"
            onPress={() => selectValue(option.value)}
          >
            <View
              className={mergeClasses(
                "min-h-10 grow justify-center rounded-full px-4 py-2",
                isSelected && "bg-primary",
              )}
            >
              <Text
                className={mergeClasses(
                  "text-center text-sm font-medium",
                  isSelected && "text-primary-foreground",
                )}
              >
                {option.label}
              </Text>
            </View>
          </ScalePressable>
        )
      })}
    </View>
  )
}
