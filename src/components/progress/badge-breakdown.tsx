import type { ReactElement } from "react"
import { View } from "react-native"

import { FeatureChips } from "@/components/learn/feature-chips"
import { SiteSlots } from "@/components/progress/site-slots"
import { StyleBars } from "@/components/progress/style-bars"
import { VisitedStatesMap } from "@/components/progress/visited-states-map"
import { SectionHeader } from "@/components/ui/section-header"
import { Text } from "@/components/ui/text"
import type { Badge } from "@/domain/badges"
import { formatStateNames } from "@/domain/progress"
import { useProgress } from "@/hooks/use-progress"
import { useSeenFeatureIds } from "@/hooks/use-seen-features"

function VisitedStates(): ReactElement {
  const { visitedStateCodes } = useProgress()
  return (
    <View className="gap-2 px-4">
      <SectionHeader title="Your states" />
      <VisitedStatesMap stateCodes={visitedStateCodes} />
      <Text variant="secondary" className="text-center">
        {formatStateNames(visitedStateCodes) || "A state fills in when you log a visit there."}
      </Text>
    </View>
  )
}

function VisitedStyles(): ReactElement {
  return (
    <View>
      <SectionHeader title="Your styles" className="px-4" />
      <StyleBars />
    </View>
  )
}

function SeenFeatures(): ReactElement {
  return <FeatureChips title="What you’ve seen" featureIds={useSeenFeatureIds()} />
}

/** Shows what counts toward `badge`. Renders nothing for a badge that requires a whole set. */
export function BadgeBreakdown({ badge }: { badge: Badge }): ReactElement | null {
  switch (badge.rule) {
    case "sites":
      return <SiteSlots slotCount={badge.threshold} />
    case "states":
      return <VisitedStates />
    case "styles":
      return <VisitedStyles />
    case "features":
      return <SeenFeatures />
    default:
      return null
  }
}
