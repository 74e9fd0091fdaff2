import type { ReactElement } from "react"
import { View } from "react-native"

import { getFeature } from "@/catalog/features"
import { getFeatureImage } from "@/catalog/images"
import { Article } from "@/components/ui/article"
import { HeroScreen } from "@/components/ui/hero-screen"
import { Text } from "@/components/ui/text"
import type { RootScreenProps } from "@/navigation/routes"

export function FeatureDetailScreen({ route }: RootScreenProps<"FeatureDetail">): ReactElement {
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
    </HeroScreen>
  )
}
