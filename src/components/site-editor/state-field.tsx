import ChevronDown from "lucide-react-native/icons/chevron-down"
import { type ReactElement, useState } from "react"
import { Pressable } from "react-native"

import { LabeledField } from "@/components/site-editor/labeled-field"
import { StatePicker } from "@/components/site-editor/state-picker"
import { Icon } from "@/components/ui/icon"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { STATE_NAMES, type StateCode } from "@/domain/us-states"
import { useServices } from "@/hooks/use-services"
import { mergeClasses } from "@/lib/class-names"

interface StateFieldProps {
  value: StateCode | null
  error: string | undefined
  onChange: (stateCode: StateCode) => void
}

export function StateField({ value, error, onChange }: StateFieldProps): ReactElement {
  const { haptics } = useServices()
  const [isOpen, setIsOpen] = useState(false)
  const valueText = value ? STATE_NAMES[value] : "Choose"

  function selectState(stateCode: StateCode): void {
    haptics.playSelection()
    setIsOpen(false)
    onChange(stateCode)
  }

  return (
    <LabeledField label="State" error={error}>
      <Pressable
        role="button"
        aria-label={`State: ${valueText}`}
        className={mergeClasses(
          "min-h-13 flex-row items-center gap-2 rounded-xl border border-card bg-card px-4 py-3 active:bg-muted",
          error !== undefined && "border-destructive",
        )}
        onPress={() => setIsOpen(true)}
      >
        <Text className={mergeClasses("flex-1", !value && "text-muted-foreground")}>
          {valueText}
        </Text>
        <Icon glyph={ChevronDown} color="muted-foreground" />
      </Pressable>
      {isOpen && (
        <Sheet title="State" isFullHeight onClose={() => setIsOpen(false)}>
          <StatePicker value={value} onSelect={selectState} />
        </Sheet>
      )}
    </LabeledField>
  )
}
