import type { ReactElement } from "react"
import { View } from "react-native"

import { FEATURES } from "@/catalog/features"
import { getStyleImage } from "@/catalog/style-images"
import { STYLES } from "@/catalog/styles"
import { FeatureChips } from "@/components/learn/feature-chips"
import { SiteSection } from "@/components/learn/site-section"
import { StyleOverview } from "@/components/learn/style-overview"
import { Article } from "@/components/ui/article"
import { HeroScreen } from "@/components/ui/hero-screen"
import { sortByFrequency } from "@/domain/feature-usage"
import { useSites } from "@/hooks/use-sites"
import type { RootScreenProps } from "@/navigation/routes"

export function StyleDetailScreen({ route }: RootScreenProps<"StyleDetail">): ReactElement {
  const { style } = route.params
  const sites = useSites().filter((site) => site.style === style)
  const { title, body } = STYLES[style]
  const featureIds = FEATURES.filter(({ styles }) => styles.includes(style)).map(({ id }) => id)

  return (
    <HeroScreen title={title} image={getStyleImage(style)}>
      <StyleOverview style={style} />
      <View className="px-4">
        <Article markdown={body} />
      </View>
      <FeatureChips title="What to look for" featureIds={sortByFrequency(featureIds, sites)} />
      <SiteSection title={`${title} sites`} sites={sites} />
    </HeroScreen>
  )
}
