import Check from "lucide-react-native/icons/check"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { type ReactElement, useState } from "react"
import { Pressable, ScrollView } from "react-native"

import { Icon, type IconGlyph } from "@/components/ui/icon"
import { ListItem } from "@/components/ui/list-item"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"

export interface Choice<Value> {
  value: Value
  label: string
  icon: IconGlyph
}

interface ChoiceMenuProps<Value> {
  title: string
  choices: Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** Shows the current choice as a text button that opens a sheet of all choices. */
export function ChoiceMenu<Value>({
  title,
  choices,
  value,
  onChange,
}: ChoiceMenuProps<Value>): ReactElement {
  const { haptics } = useServices()
  const [isOpen, setIsOpen] = useState(false)
  const selectedLabel = choices.find((choice) => choice.value === value)?.label

  function selectValue(newValue: Value): void {
    haptics.playSelection()
    setIsOpen(false)
    onChange(newValue)
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}: ${selectedLabel}`}
        className="min-h-12 flex-row items-center gap-1 px-2 active:opacity-60"
        onPress={() => setIsOpen(true)}
      >
        <Text className="text-sm font-medium">{selectedLabel}</Text>
        <Icon glyph={ChevronDown} size={16} />
      </Pressable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ScrollView role="radiogroup" aria-label={title} contentContainerClassName="pb-3">
            {choices.map((choice) => (
              <ListItem
                key={choice.label}
                role="radio"
                aria-checked={choice.value === value}
                title={choice.label}
                icon={choice.icon}
                trailing={choice.value === value && <Icon glyph={Check} />}
                onPress={() => selectValue(choice.value)}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  )
}
