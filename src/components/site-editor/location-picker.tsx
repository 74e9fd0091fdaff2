import { type ReactElement, useState } from "react"
import { Keyboard, View } from "react-native"

import { LocationResults } from "@/components/site-editor/location-results"
import { PickerMap } from "@/components/site-editor/picker-map"
import { Button } from "@/components/ui/button"
import { SearchField } from "@/components/ui/search-field"
import { formatCoordinates } from "@/domain/coordinate-text"
import type { PickedLocation } from "@/domain/custom-site-form"
import type { Coordinates } from "@/domain/distance"
import { useCityPreload } from "@/hooks/use-city-search"
import { usePostCommitValue } from "@/hooks/use-post-commit-value"
import { useServices } from "@/hooks/use-services"
import { announceMessage } from "@/lib/accessibility"

interface LocationPickerProps {
  initialCoordinates: Coordinates | null
  onConfirm: (location: PickedLocation) => void
}

/** A map to drop a pin on. While the search field has text, its results replace the map. */
export function LocationPicker({
  initialCoordinates,
  onConfirm,
}: LocationPickerProps): ReactElement {
  const { haptics } = useServices()
  const [query, setQuery] = useState("")
  const [location, setLocation] = useState<PickedLocation | null>(
    initialCoordinates && { coordinates: initialCoordinates },
  )
  const committedQuery = usePostCommitValue(query.trim())
  useCityPreload()

  function movePin(newLocation: PickedLocation): void {
    haptics.playSelection()
    announceMessage(`Pin dropped at ${formatCoordinates(newLocation.coordinates)}`)
    Keyboard.dismiss()
    setQuery("")
    setLocation((current) => ({ ...current, ...newLocation }))
  }

  return (
    <>
      <View className="px-4 pb-3">
        <SearchField
          label="Search for a location"
          placeholder="City, address or coordinates"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {committedQuery === "" ? (
        <>
          <PickerMap
            coordinates={location?.coordinates ?? null}
            onChange={(coordinates) => movePin({ coordinates })}
          />
          <Button
            label="Use this pin"
            className="mx-4 mb-3"
            disabled={!location}
            onPress={() => location && onConfirm(location)}
          />
        </>
      ) : (
        <LocationResults query={committedQuery} onSelect={movePin} />
      )}
    </>
  )
}
