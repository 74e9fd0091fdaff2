import { FlashList } from "@shopify/flash-list"
import Building from "lucide-react-native/icons/building"
import type { ReactElement } from "react"

import { AddressLookupItem } from "@/components/site-editor/address-lookup-item"
import { ListItem } from "@/components/ui/list-item"
import { Separator } from "@/components/ui/separator"
import { Text } from "@/components/ui/text"
import type { City } from "@/domain/city-search"
import type { PickedLocation } from "@/domain/custom-site-form"
import { formatCityAndState } from "@/domain/site"
import { extractCityQuery } from "@/domain/street-address"
import { useCitySearch } from "@/hooks/use-city-search"

interface CityResultsProps {
  query: string
  onSelect: (location: PickedLocation) => void
}

/** The cities that match `query`, followed by an offer to look it up as an address. */
export function CityResults({ query, onSelect }: CityResultsProps): ReactElement {
  const cities = useCitySearch(extractCityQuery(query))

  function renderCity({ item: city }: { item: City }): ReactElement {
    const { name, stateCode, latitude, longitude } = city
    return (
      <ListItem
        icon={Building}
        title={formatCityAndState({ city: name, stateCode })}
        onPress={() => onSelect({ coordinates: { latitude, longitude }, city })}
      />
    )
  }

  return (
    <FlashList
      data={cities}
      renderItem={renderCity}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={
        <Text variant="secondary" className="px-4 pt-1 pb-3">
          No cities match. Try a larger town nearby, or paste coordinates or a map link.
        </Text>
      }
      ListFooterComponent={
        // The key discards the lookup of an earlier query.
        <AddressLookupItem
          key={query}
          query={query}
          onFound={(coordinates) => onSelect({ coordinates })}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  )
}
