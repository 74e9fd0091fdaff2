import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { STYLES } from "@/catalog/styles"
import { StyleShape } from "@/components/sites/style-shape"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { type Completion, formatCompletion } from "@/domain/progress"
import { SITE_STYLES, type SiteStyle } from "@/domain/site"
import { useProgress } from "@/hooks/use-progress"

interface StyleBarProps {
  style: SiteStyle
  completion: Completion
}

function StyleBar({ style, completion }: StyleBarProps): ReactElement {
  const navigation = useNavigation()
  const { title } = STYLES[style]
  const { visitedCount, totalCount } = completion

  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${formatCompletion(completion)}`}
      accessibilityHint="Opens the style"
      className="min-h-12 justify-center gap-1 px-4 py-1.5 active:bg-card"
      onPress={() => navigation.navigate("StyleDetail", { style })}
    >
      <View className="flex-row items-center gap-2">
        <StyleShape style={style} />
        <Text className="flex-1 text-sm font-medium">{title}</Text>
        <Text variant="secondary">{`${visitedCount} / ${totalCount}`}</Text>
      </View>
      <ProgressBar label={title} fraction={visitedCount / totalCount} color={style} />
    </Pressable>
  )
}

export function StyleBars(): ReactElement {
  const { styles } = useProgress()
  return (
    <View>
      {SITE_STYLES.map((style) => (
        <StyleBar key={style} style={style} completion={styles[style]} />
      ))}
    </View>
  )
}
