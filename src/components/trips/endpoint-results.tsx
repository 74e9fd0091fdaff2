import { FlashList, type FlashListRef } from "@shopify/flash-list"
import Landmark from "lucide-react-native/icons/landmark"
import MapPin from "lucide-react-native/icons/map-pin"
import { type ReactElement, type ReactNode, useEffect, useRef } from "react"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { ListItem } from "@/components/ui/list-item"
import { Text } from "@/components/ui/text"
import type { City } from "@/domain/city-search"
import { formatCityAndState, type Site } from "@/domain/site"
import { searchSites } from "@/domain/site-search"
import type { TripEndpoint } from "@/domain/trip"
import { createCityEndpoint, createSiteEndpoint } from "@/domain/trip-endpoint"
import { useCitySearch } from "@/hooks/use-city-search"
import { useSiteIndex } from "@/hooks/use-site-list"

/** A string is a section heading. */
type ResultItem = City | Site | string

function useResultItems(query: string): ResultItem[] {
  const cities = useCitySearch(query)
  const sites = searchSites(useSiteIndex(), query).map((entry) => entry.site)
  return [
    ...(cities.length > 0 ? ["Cities", ...cities] : []),
    ...(sites.length > 0 ? ["Sites", ...sites] : []),
  ]
}

interface EndpointResultsProps {
  query: string
  onSelect: (endpoint: TripEndpoint) => void
  onClearQuery: () => void
  /** The choices to show until the user types. */
  children: ReactNode
}

export function EndpointResults({
  query,
  onSelect,
  onClearQuery,
  children,
}: EndpointResultsProps): ReactElement {
  const items = useResultItems(query)
  const listRef = useRef<FlashListRef<ResultItem>>(null)

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query])

  function renderItem({ item }: { item: ResultItem }): ReactElement {
    if (typeof item === "string") {
      return (
        <Text role="heading" variant="secondary" className="px-4 pt-3 pb-1 font-medium">
          {item}
        </Text>
      )
    }
    if ("id" in item) {
      return (
        <ListItem
          icon={Landmark}
          title={item.name}
          description={formatCityAndState(item)}
          onPress={() => onSelect(createSiteEndpoint(item))}
        />
      )
    }
    return (
      <ListItem
        icon={MapPin}
        title={formatCityAndState({ city: item.name, stateCode: item.stateCode })}
        onPress={() => onSelect(createCityEndpoint(item))}
      />
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      getItemType={(item) => (typeof item === "string" ? "heading" : "result")}
      ListHeaderComponent={query === "" ? <>{children}</> : null}
      ListEmptyComponent={
        <EmptyState
          drawing="no-results"
          title="Nothing matches"
          message="Check the spelling, or try a larger town nearby."
        >
          <Button label="Show all choices" variant="secondary" onPress={onClearQuery} />
        </EmptyState>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  )
}
