import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { LiveText } from "@/components/ui/live-text"
import { SectionHeader } from "@/components/ui/section-header"
import { Text } from "@/components/ui/text"
import type { Corridor, CorridorEntry } from "@/domain/corridor"
import { formatCount } from "@/domain/text"
import { useStopSelection } from "@/hooks/use-stop-selection"
import type { TripEditorStore } from "@/stores/trip-editor-store"

interface InsideHeadingProps {
  editor: TripEditorStore
  corridor: Corridor
  entries: CorridorEntry[]
}

export function InsideHeading({ editor, corridor, entries }: InsideHeadingProps): ReactElement {
  const siteIds = entries.map((entry) => entry.site.id)
  const { isSelected, toggleSelection } = useStopSelection(editor, siteIds)
  return (
    <View className="flex-row flex-wrap items-center justify-between pt-3">
      <LiveText role="heading" variant="heading" className="pl-4">
        {`${formatCount(entries.length, "site")} ${corridor.destination ? "on the way" : "nearby"}`}
      </LiveText>
      <Button
        label={isSelected ? "Clear" : "Select all"}
        variant="ghost"
        size="compact"
        onPress={toggleSelection}
      />
    </View>
  )
}

export function OutsideHeading({ corridor }: { corridor: Corridor }): ReactElement {
  return (
    <View className="px-4 pt-5 pb-2">
      <SectionHeader title={`Beyond ${corridor.corridorRadiusMiles} miles`} />
      <Text variant="secondary">Stops you’ve chosen stay until you uncheck them.</Text>
    </View>
  )
}
