import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"

import { formatOffset } from "@/components/trips/corridor-labels"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { type Corridor, type CorridorEntry, findNextRadius } from "@/domain/corridor"
import { formatCityAndState, getShortName } from "@/domain/site"
import { useStopSelection } from "@/hooks/use-stop-selection"
import type { TripEditorStore } from "@/stores/trip-editor-store"

interface EmptyCorridorProps {
  editor: TripEditorStore
  corridor: Corridor
  nearestEntry: CorridorEntry
}

export function EmptyCorridor({
  editor,
  corridor,
  nearestEntry,
}: EmptyCorridorProps): ReactElement {
  const { site, offsetMiles } = nearestEntry
  const { isSelected, toggleSelection } = useStopSelection(editor, [site.id])
  const nextRadiusMiles = findNextRadius(corridor.corridorRadiusMiles)

  function addNearestSite(): void {
    toggleSelection()
    editor.getState().retainSelection()
  }

  return (
    <EmptyState
      drawing="empty-corridor"
      title={`No sites within ${corridor.corridorRadiusMiles} miles`}
      message={`The nearest is ${site.name} in ${formatCityAndState(site)}, ${formatOffset(offsetMiles, corridor)}.`}
    >
      {nextRadiusMiles !== undefined && (
        <Button
          label={`Widen to ${nextRadiusMiles} miles`}
          onPress={() => editor.getState().updateCorridor({ corridorRadiusMiles: nextRadiusMiles })}
        />
      )}
      {!isSelected && (
        <Button
          label={`Add ${getShortName(site)}`}
          icon={Plus}
          variant={nextRadiusMiles === undefined ? "primary" : "ghost"}
          onPress={addNearestSite}
        />
      )}
    </EmptyState>
  )
}
