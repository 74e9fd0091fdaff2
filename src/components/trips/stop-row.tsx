import { useNavigation } from "@react-navigation/native"
import Navigation from "lucide-react-native/icons/navigation"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { getAccessLabel } from "@/components/sites/access-labels"
import { SiteSummary } from "@/components/sites/site-summary"
import { StyleLabel } from "@/components/sites/style-label"
import { StopBadge } from "@/components/trips/route-markers"
import { LegRow, TimelineRow } from "@/components/trips/timeline-row"
import { Button } from "@/components/ui/button"
import { CheckMark } from "@/components/ui/check-mark"
import { Text } from "@/components/ui/text"
import { formatShortDate } from "@/domain/calendar-date"
import type { ItineraryStop } from "@/domain/itinerary"
import { formatCityAndState } from "@/domain/site"
import { useExternalLinks } from "@/hooks/use-external-links"
import { joinLabelParts } from "@/lib/accessibility"

function VisitStatus({
  stop: { lastVisitDate, isDone },
}: {
  stop: ItineraryStop
}): ReactElement | null {
  if (lastVisitDate === undefined) {
    return null
  }
  const date = formatShortDate(lastVisitDate)
  if (!isDone) {
    return <Text variant="secondary">Visited before this trip, on {date}</Text>
  }
  return (
    <View className="flex-row items-center gap-2">
      <CheckMark className="size-5" />
      <Text className="shrink text-sm font-medium">Done on {date}</Text>
    </View>
  )
}

/** A stop, with the leg that leads to it. */
export function StopRow({ stop }: { stop: ItineraryStop }): ReactElement {
  const navigation = useNavigation()
  const { openDirections } = useExternalLinks()
  const { site, stopNumber, legMiles, isDone } = stop
  const accessLabel = getAccessLabel(site)

  return (
    <View>
      <LegRow distanceMiles={legMiles} />
      <Pressable
        role="button"
        aria-label={joinLabelParts(
          `Stop ${stopNumber}`,
          site.name,
          formatCityAndState(site),
          accessLabel,
          isDone && "done",
        )}
        accessibilityHint="Opens the site"
        className="active:bg-card"
        onPress={() => navigation.navigate("SiteDetail", { siteId: site.id })}
      >
        <TimelineRow marker={<StopBadge text={String(stopNumber)} isDone={isDone} />}>
          <View className="flex-row py-2">
            <SiteSummary site={site}>
              <StyleLabel style={site.style} detail={accessLabel} />
            </SiteSummary>
          </View>
        </TimelineRow>
      </Pressable>
      <TimelineRow>
        <View className="gap-2.5 pt-1 pb-2">
          <VisitStatus stop={stop} />
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Directions"
              aria-label={`Directions to ${site.name}`}
              icon={Navigation}
              variant="secondary"
              size="compact"
              className="grow px-3"
              onPress={() => openDirections(site)}
            />
            <Button
              label="Log visit"
              aria-label={`Log visit to ${site.name}`}
              icon={Plus}
              variant="secondary"
              size="compact"
              className="grow px-3"
              onPress={() => navigation.navigate("VisitEditor", { siteId: site.id })}
            />
          </View>
        </View>
      </TimelineRow>
    </View>
  )
}
