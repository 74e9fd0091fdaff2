import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { getStyleImage } from "@/catalog/style-images"
import { STYLES } from "@/catalog/styles"
import { StyleShape } from "@/components/sites/style-shape"
import { Image } from "@/components/ui/image"
import { ScalePressable } from "@/components/ui/scale-pressable"
import { Text } from "@/components/ui/text"
import { type Completion, formatCompletion } from "@/domain/progress"
import { SITE_STYLES, type SiteStyle } from "@/domain/site"
import { useProgress } from "@/hooks/use-progress"
import { joinLabelParts } from "@/lib/accessibility"

const CARD_WIDTH = 280
const CARD_GAP = 12

interface StyleCardProps {
  style: SiteStyle
  completion: Completion
}

function StyleCard({ style, completion }: StyleCardProps): ReactElement {
  const navigation = useNavigation()
  const { title, summary } = STYLES[style]

  return (
    <View style={{ width: CARD_WIDTH }}>
      <ScalePressable
        aria-label={joinLabelParts(title, summary, formatCompletion(completion))}
        className="grow overflow-hidden rounded-xl bg-card"
        onPress={() => navigation.navigate("StyleDetail", { style })}
      >
        <Image source={getStyleImage(style)} className="aspect-3/2 w-full" />
        <View className="px-3.5 py-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="heading">{title}</Text>
            <View className="flex-row items-center gap-1.5 pb-1">
              <StyleShape style={style} />
              <Text variant="caption">{formatCompletion(completion)}</Text>
            </View>
          </View>
          <Text variant="secondary">{summary}</Text>
        </View>
      </ScalePressable>
    </View>
  )
}

export function StyleCards(): ReactElement {
  const { styles } = useProgress()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + CARD_GAP}
      decelerationRate="fast"
      contentContainerClassName="px-4"
      contentContainerStyle={{ gap: CARD_GAP }}
    >
      {SITE_STYLES.map((style) => (
        <StyleCard key={style} style={style} completion={styles[style]} />
      ))}
    </ScrollView>
  )
}
