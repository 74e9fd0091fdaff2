import ArrowUpDown from "lucide-react-native/icons/arrow-up-down"
import CircleDot from "lucide-react-native/icons/circle-dot"
import Flag from "lucide-react-native/icons/flag"
import Repeat from "lucide-react-native/icons/repeat"
import { type ReactElement, useState } from "react"
import { Pressable, View } from "react-native"
import { useStore } from "zustand"

import { EndpointSheet } from "@/components/trips/endpoint-sheet"
import { Icon, type IconGlyph } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Separator } from "@/components/ui/separator"
import { Text } from "@/components/ui/text"
import type { TripEndpoints } from "@/domain/trip"
import { mergeClasses } from "@/lib/class-names"
import type { TripEditorStore } from "@/stores/trip-editor-store"

interface EndpointFieldProps {
  label: string
  icon: IconGlyph
  value: string | undefined
  placeholder: string
  onPress: () => void
}

function EndpointField({
  label,
  icon,
  value,
  placeholder,
  onPress,
}: EndpointFieldProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value ?? placeholder}`}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-muted"
      onPress={onPress}
    >
      <Icon glyph={icon} />
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Text
          variant="label"
          numberOfLines={2}
          className={mergeClasses(value === undefined && "font-normal text-muted-foreground")}
        >
          {value ?? placeholder}
        </Text>
      </View>
    </Pressable>
  )
}

export function EndpointFields({ editor }: { editor: TripEditorStore }): ReactElement {
  const origin = useStore(editor, (state) => state.draft.origin)
  const destination = useStore(editor, (state) => state.draft.destination)
  const updateCorridor = useStore(editor, (state) => state.updateCorridor)
  const [openField, setOpenField] = useState<keyof TripEndpoints | null>(null)

  return (
    <View className="mx-4 flex-row items-center overflow-hidden rounded-xl bg-card">
      <View className="flex-1">
        <EndpointField
          label="Start"
          icon={CircleDot}
          value={origin?.name}
          placeholder="City, site or current location"
          onPress={() => setOpenField("origin")}
        />
        <Separator />
        <EndpointField
          label="End"
          icon={destination ? Flag : Repeat}
          value={destination?.name}
          placeholder="Back at the start"
          onPress={() => setOpenField("destination")}
        />
      </View>
      {destination && (
        <IconButton
          label="Swap start and end"
          icon={ArrowUpDown}
          className="mr-2"
          onPress={() => updateCorridor({ origin: destination, destination: origin })}
        />
      )}
      {openField && (
        <EndpointSheet editor={editor} field={openField} onClose={() => setOpenField(null)} />
      )}
    </View>
  )
}
