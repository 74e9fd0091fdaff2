import ChevronRight from "lucide-react-native/icons/chevron-right"
import MapPin from "lucide-react-native/icons/map-pin"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { LabeledField } from "@/components/site-editor/labeled-field"
import { LocationPicker } from "@/components/site-editor/location-picker"
import { LocationWarning } from "@/components/site-editor/location-warning"
import { MapThumbnail } from "@/components/site-editor/map-thumbnail"
import { Icon } from "@/components/ui/icon"
import { ListItem } from "@/components/ui/list-item"
import { Sheet } from "@/components/ui/sheet"
import { formatCoordinates } from "@/domain/coordinate-text"
import type { PickedLocation } from "@/domain/custom-site-form"
import type { Coordinates } from "@/domain/distance"
import { mergeClasses } from "@/lib/class-names"

interface LocationFieldProps {
  value: Coordinates | null
  editedSiteId: string | undefined
  error: string | undefined
  onChange: (location: PickedLocation) => void
}

export function LocationField({
  value,
  editedSiteId,
  error,
  onChange,
}: LocationFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false)

  function confirmLocation(location: PickedLocation): void {
    setIsOpen(false)
    onChange(location)
  }

  return (
    <LabeledField label="Location" error={error}>
      <View
        className={mergeClasses(
          "overflow-hidden rounded-xl border border-border bg-card",
          error !== undefined && "border-destructive",
        )}
      >
        <MapThumbnail coordinates={value} onPress={() => setIsOpen(true)} />
        <ListItem
          icon={MapPin}
          title={value ? "Move the pin" : "Drop a pin"}
          description={value ? formatCoordinates(value) : "By map, city or coordinates"}
          trailing={<Icon glyph={ChevronRight} color="muted-foreground" />}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {value && <LocationWarning coordinates={value} editedSiteId={editedSiteId} />}
      {isOpen && (
        <Sheet title="Location" isFullHeight onClose={() => setIsOpen(false)}>
          <LocationPicker initialCoordinates={value} onConfirm={confirmLocation} />
        </Sheet>
      )}
    </LabeledField>
  )
}
