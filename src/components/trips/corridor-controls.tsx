import type { ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { describeCorridor } from "@/components/trips/corridor-labels"
import { CorridorMap } from "@/components/trips/corridor-map"
import { EndpointFields } from "@/components/trips/endpoint-fields"
import { MapFrame } from "@/components/trips/map-frame"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { Text } from "@/components/ui/text"
import type { Corridor } from "@/domain/corridor"
import type { Size } from "@/domain/route-projection"
import type { Site } from "@/domain/site"
import { CORRIDOR_RADII_MILES } from "@/domain/trip"
import type { TripEditorStore } from "@/stores/trip-editor-store"

const MAP_HEIGHT = 168
const RADIUS_OPTIONS = CORRIDOR_RADII_MILES.map((value) => ({ value, label: `${value} mi` }))

interface CorridorControlsProps {
  editor: TripEditorStore
  corridor: Corridor
  /** The listed sites. Without any, the map leaves its space to the empty state. */
  sites: Site[]
}

export function CorridorControls({ editor, corridor, sites }: CorridorControlsProps): ReactElement {
  const radiusMiles = useStore(editor, (state) => state.draft.corridorRadiusMiles)

  function renderMap(size: Size): ReactElement {
    return <CorridorMap {...size} editor={editor} corridor={corridor} sites={sites} />
  }

  return (
    <View className="gap-3 pt-2">
      <EndpointFields editor={editor} />
      <View className="gap-1.5 px-4">
        <SegmentedControl
          label="How far to look"
          options={RADIUS_OPTIONS}
          value={radiusMiles}
          onChange={(corridorRadiusMiles) =>
            editor.getState().updateCorridor({ corridorRadiusMiles })
          }
        />
        <Text variant="caption" className="text-center">
          {describeCorridor(corridor)}
        </Text>
      </View>
      {sites.length > 0 && (
        <MapFrame label="Map of the sites listed below" height={MAP_HEIGHT} renderMap={renderMap} />
      )}
    </View>
  )
}
