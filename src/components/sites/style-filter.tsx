import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { StyleChip } from "@/components/sites/style-chip"
import { Chip } from "@/components/ui/chip"
import { SITE_STYLES } from "@/domain/site"
import { useFilters } from "@/hooks/use-stores"

/** The style chips that the Map and Sites tabs share. */
export function StyleFilter({ isElevated }: { isElevated?: boolean }): ReactElement {
  const selectedStyles = useFilters((state) => state.selectedStyles)
  const toggleStyle = useFilters((state) => state.toggleStyle)
  const clearStyles = useFilters((state) => state.clearStyles)

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        <Chip
          role="checkbox"
          label="All"
          isSelected={selectedStyles.length === 0}
          isElevated={isElevated}
          onPress={clearStyles}
        />
        {SITE_STYLES.map((style) => (
          <StyleChip
            key={style}
            role="checkbox"
            style={style}
            isSelected={selectedStyles.includes(style)}
            isElevated={isElevated}
            onPress={() => toggleStyle(style)}
          />
        ))}
      </ScrollView>
    </View>
  )
}
