import { useNavigation } from "@react-navigation/native"
import LocateFixed from "lucide-react-native/icons/locate-fixed"
import Route from "lucide-react-native/icons/route"
import type { ComponentType, ReactElement } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { CalloutPager } from "@/components/map/callout-pager"
import { MapControls } from "@/components/map/map-controls"
import { MapFailureBanner } from "@/components/map/map-failure-banner"
import { StyleFilter } from "@/components/sites/style-filter"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { findById } from "@/domain/collections"
import { useMapPins, useMapSites } from "@/hooks/use-map-pins"
import { useMapRegion } from "@/hooks/use-map-region"
import { usePinSelection } from "@/hooks/use-pin-selection"
import type { MapViewProps } from "@/services/map-view"

const FILTER_MARGIN = 8
const FILTER_HEIGHT = 48

export function SiteMap({ MapView }: { MapView: ComponentType<MapViewProps> }): ReactElement {
  const navigation = useNavigation()
  const filterTop = useSafeAreaInsets().top + FILTER_MARGIN
  const sites = useMapSites()
  const pins = useMapPins(sites)
  const { targetRegion, userPosition, locationRequest, centerOnUser } = useMapRegion(sites)
  const { selectedSites, activeIndex, setActiveIndex, selectPin, clearSelection } =
    usePinSelection(sites)

  return (
    <View className="flex-1">
      <MapView
        targetRegion={targetRegion}
        pins={pins}
        activePin={findById(pins, selectedSites[activeIndex]?.id)}
        userPosition={userPosition}
        topInset={filterTop + FILTER_HEIGHT}
        onPinPress={selectPin}
        onMapPress={clearSelection}
      />
      <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top: filterTop }}>
        <StyleFilter isElevated />
        <MapFailureBanner
          request={locationRequest}
          consequence="The map can’t show where you are."
        />
      </View>
      <MapControls>
        <View pointerEvents="box-none" className="flex-row items-end justify-between gap-3 px-4">
          <Button
            label="Plan a trip"
            icon={Route}
            className="shrink py-3 shadow-lg"
            onPress={() => navigation.navigate("Trips")}
          />
          <IconButton
            label="Show my location"
            icon={LocateFixed}
            variant="elevated"
            isBusy={locationRequest.isPending}
            onPress={centerOnUser}
          />
        </View>
        {selectedSites.length > 0 && (
          <CalloutPager
            sites={selectedSites}
            activeIndex={activeIndex}
            onActiveIndexChange={setActiveIndex}
          />
        )}
      </MapControls>
    </View>
  )
}
