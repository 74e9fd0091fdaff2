import type { ReactElement } from "react"
import { View } from "react-native"

import { getFeature } from "@/catalog/features"
import { getFeatureImage } from "@/catalog/images"
import { FeatureVisits } from "@/components/learn/feature-visits"
import { RelatedStyles } from "@/components/learn/related-styles"
import { SiteSection } from "@/components/learn/site-section"
import { Article } from "@/components/ui/article"
import { HeroScreen } from "@/components/ui/hero-screen"
import { Text } from "@/components/ui/text"
import { filterSitesWithFeature } from "@/domain/feature-usage"
import { useSites } from "@/hooks/use-sites"
import type { RootScreenProps } from "@/navigation/routes"

export function FeatureDetailScreen({ route }: RootScreenProps<"FeatureDetail">): ReactElement {
  const sites = useSites()
  const feature = getFeature(route.params.featureId)

  return (
    <HeroScreen title={feature.title} image={getFeatureImage(feature.id)}>
      <View className="px-4">
        <Text role="heading" variant="display">
          {feature.title}
        </Text>
        <Text className="mb-4 text-muted-foreground">{feature.summary}</Text>
        <Article markdown={feature.body} />
      </View>
      <RelatedStyles styles={feature.styles} />
      <FeatureVisits featureId={feature.id} />
      <SiteSection title="Where to see it" sites={filterSitesWithFeature(sites, feature.id)} />
    </HeroScreen>
  )
}
