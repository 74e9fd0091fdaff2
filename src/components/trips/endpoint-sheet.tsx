import Repeat from "lucide-react-native/icons/repeat"
import type { ReactElement } from "react"

import { CurrentLocationItem } from "@/components/trips/current-location-item"
import { EndpointSearch } from "@/components/trips/endpoint-search"
import { ListItem } from "@/components/ui/list-item"
import { Sheet } from "@/components/ui/sheet"
import type { TripEndpoint, TripEndpoints } from "@/domain/trip"
import { useServices } from "@/hooks/use-services"
import type { TripEditorStore } from "@/stores/trip-editor-store"

interface EndpointSheetProps {
  editor: TripEditorStore
  field: keyof TripEndpoints
  onClose: () => void
}

export function EndpointSheet({ editor, field, onClose }: EndpointSheetProps): ReactElement {
  const { haptics } = useServices()

  function selectEndpoint(endpoint: TripEndpoint | null): void {
    haptics.playSelection()
    onClose()
    editor.getState().updateCorridor({ [field]: endpoint })
  }

  return (
    <Sheet isFullHeight title={field === "origin" ? "Start from" : "End at"} onClose={onClose}>
      <EndpointSearch onSelect={selectEndpoint}>
        {field === "destination" && (
          <ListItem icon={Repeat} title="Back at the start" onPress={() => selectEndpoint(null)} />
        )}
        <CurrentLocationItem onSelect={selectEndpoint} />
      </EndpointSearch>
    </Sheet>
  )
}
