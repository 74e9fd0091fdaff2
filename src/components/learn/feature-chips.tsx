import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { View } from "react-native"

import { getFeature } from "@/catalog/features"
import { Chip } from "@/components/ui/chip"
import { SectionHeader } from "@/components/ui/section-header"

interface FeatureChipsProps {
  title: string
  featureIds: string[]
}

/** A section of chips that open Feature detail. Renders nothing without features. */
export function FeatureChips({ title, featureIds }: FeatureChipsProps): ReactElement | null {
  const navigation = useNavigation()

  if (featureIds.length === 0) {
    return null
  }
  return (
    <View className="gap-1 px-4">
      <SectionHeader title={title} />
      <View className="flex-row flex-wrap gap-x-2">
        {featureIds.map((featureId) => (
          <Chip
            key={featureId}
            label={getFeature(featureId).title}
            onPress={() => navigation.navigate("FeatureDetail", { featureId })}
          />
        ))}
      </View>
    </View>
  )
}
