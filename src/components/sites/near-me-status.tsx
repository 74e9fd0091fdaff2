import Radar from "lucide-react-native/icons/radar"
import type { ReactElement } from "react"
import { View } from "react-native"

import { LocationFailureBanner } from "@/components/location/location-failure-banner"
import { Banner } from "@/components/ui/banner"
import { Spinner } from "@/components/ui/spinner"
import { Text } from "@/components/ui/text"
import type { SiteSortState } from "@/hooks/use-site-sort"

export function NearMeStatus({
  nearMeFailure,
  isAwaitingPosition,
  isApproximate,
  selectSort,
}: SiteSortState): ReactElement | null {
  if (nearMeFailure) {
    return (
      <LocationFailureBanner
        failure={nearMeFailure}
        consequence="Sites are sorted A–Z."
        className="mx-4 mb-2"
        onRetry={() => selectSort("distance")}
        onDismiss={() => selectSort("name")}
      />
    )
  }
  if (isAwaitingPosition) {
    return (
      <View className="mx-4 mb-2 flex-row items-center gap-3 rounded-xl bg-card px-4 py-3.5">
        <Spinner label="Locating" />
        <Text className="shrink text-sm">Finding your location…</Text>
      </View>
    )
  }
  if (isApproximate) {
    return (
      <Banner
        icon={Radar}
        message="Distances are approximate, because precise location is off."
        className="mx-4 mb-2"
      />
    )
  }
  return null
}
