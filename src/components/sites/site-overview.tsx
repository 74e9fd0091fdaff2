import type { ReactElement } from "react"
import { View } from "react-native"

import { StyleLabel } from "@/components/sites/style-label"
import { Text } from "@/components/ui/text"
import { formatCityAndState, type Site } from "@/domain/site"

function formatFacts(site: Site): string {
  const facts = [
    site.yearCompleted !== null && `Completed ${site.yearCompleted}`,
    site.isCustom ? "Added by you" : site.isWorldHeritage && "World Heritage",
  ]
  return facts.filter(Boolean).join(" · ")
}

export function SiteOverview({ site }: { site: Site }): ReactElement {
  return (
    <View className="px-4">
      <StyleLabel style={site.style} detail={formatFacts(site)} />
      <Text role="heading" variant="display" className="mt-2">
        {site.name}
      </Text>
      <Text className="text-muted-foreground">{formatCityAndState(site)}</Text>
      {site.description !== "" && (
        <Text selectable className="mt-3">
          {site.description}
        </Text>
      )}
    </View>
  )
}
