import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { View } from "react-native"

import { StyleChip } from "@/components/sites/style-chip"
import { SectionHeader } from "@/components/ui/section-header"
import type { SiteStyle } from "@/domain/site"

export function RelatedStyles({ styles }: { styles: SiteStyle[] }): ReactElement {
  const navigation = useNavigation()
  return (
    <View className="gap-1 px-4">
      <SectionHeader title="Related styles" />
      <View className="flex-row flex-wrap gap-x-2">
        {styles.map((style) => (
          <StyleChip
            key={style}
            style={style}
            onPress={() => navigation.navigate("StyleDetail", { style })}
          />
        ))}
      </View>
    </View>
  )
}
