import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { Pressable, View } from "react-native"

import { STYLES } from "@/catalog/styles"
import { getAccessLabel } from "@/components/sites/access-labels"
import { SiteStatusMarks } from "@/components/sites/site-status-marks"
import { SiteSummary } from "@/components/sites/site-summary"
import { StyleLabel } from "@/components/sites/style-label"
import { Text } from "@/components/ui/text"
import { formatDistance } from "@/domain/distance"
import { formatCityAndState, type Site } from "@/domain/site"
import { joinLabelParts } from "@/lib/accessibility"

interface SiteRowProps {
  site: Site
  isVisited?: boolean
  isBookmarked?: boolean
  distanceMiles?: number
}

/** A row that opens Site detail. Memoized, because React Compiler does not cache list items. */
export const SiteRow = memo(function SiteRow({
  site,
  isVisited,
  isBookmarked,
  distanceMiles,
}: SiteRowProps): ReactElement {
  const navigation = useNavigation()
  const distance = distanceMiles === undefined ? undefined : formatDistance(distanceMiles)
  const accessLabel = getAccessLabel(site)

  return (
    <Pressable
      role="button"
      aria-label={joinLabelParts(
        site.name,
        formatCityAndState(site),
        STYLES[site.style].title,
        accessLabel,
        distance,
        isVisited && "visited",
        isBookmarked && "want to visit",
      )}
      accessibilityHint="Opens the site"
      className="flex-row items-center gap-2 px-4 py-3 active:bg-card"
      onPress={() => navigation.navigate("SiteDetail", { siteId: site.id })}
    >
      <SiteSummary site={site}>
        <StyleLabel style={site.style} detail={accessLabel} />
      </SiteSummary>
      <View className="items-end gap-1">
        {distance !== undefined && <Text variant="secondary">{distance}</Text>}
        <SiteStatusMarks isVisited={isVisited} isBookmarked={isBookmarked} />
      </View>
    </Pressable>
  )
})
