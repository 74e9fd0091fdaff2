import { useNavigation } from "@react-navigation/native"
import { Fragment, type ReactElement } from "react"
import { Pressable, View } from "react-native"

import { type Feature, FEATURES } from "@/catalog/features"
import { getFeatureImage } from "@/catalog/images"
import { CheckMark } from "@/components/ui/check-mark"
import { Image } from "@/components/ui/image"
import { SectionHeader } from "@/components/ui/section-header"
import { Separator } from "@/components/ui/separator"
import { Text } from "@/components/ui/text"
import { useSeenFeatureIds } from "@/hooks/use-seen-features"
import { joinLabelParts } from "@/lib/accessibility"

function FeatureRow({ feature, isSeen }: { feature: Feature; isSeen: boolean }): ReactElement {
  const navigation = useNavigation()
  return (
    <Pressable
      role="button"
      aria-label={joinLabelParts(feature.title, feature.summary, isSeen && "seen")}
      accessibilityHint="Opens the feature"
      className="flex-row items-center gap-3.5 px-4 py-3 active:bg-card"
      onPress={() => navigation.navigate("FeatureDetail", { featureId: feature.id })}
    >
      <Image source={getFeatureImage(feature.id)} className="h-17 w-22 rounded-lg" />
      <View className="flex-1">
        <Text variant="title">{feature.title}</Text>
        <Text variant="secondary">{feature.summary}</Text>
      </View>
      {isSeen && <CheckMark />}
    </Pressable>
  )
}

export function FeatureList(): ReactElement {
  const seenFeatureIds = useSeenFeatureIds()
  return (
    <View>
      <SectionHeader
        title="Features"
        detail={`${seenFeatureIds.length} of ${FEATURES.length} seen`}
        className="px-4"
      />
      {FEATURES.map((feature, index) => (
        <Fragment key={feature.id}>
          {index > 0 && <Separator />}
          <FeatureRow feature={feature} isSeen={seenFeatureIds.includes(feature.id)} />
        </Fragment>
      ))}
    </View>
  )
}
