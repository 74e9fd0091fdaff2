import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { StyleChip } from "@/components/sites/style-chip"
import { Chip } from "@/components/ui/chip"
import { SITE_STYLES, type SiteStyle } from "@/domain/site"
import { useFilters } from "@/hooks/use-stores"

interface StyleFilterProps {
  isElevated?: boolean
}

function AllStylesChip(props: StyleFilterProps): ReactElement {
  const isSelected = useFilters((state) => state.selectedStyles.length === 0)
  const clearStyles = useFilters((state) => state.clearStyles)
  return (
    <Chip role="checkbox" label="All" isSelected={isSelected} onPress={clearStyles} {...props} />
  )
}

function StyleFilterChip({
  style,
  ...props
}: StyleFilterProps & { style: SiteStyle }): ReactElement {
  const isSelected = useFilters((state) => state.selectedStyles.includes(style))
  const toggleStyle = useFilters((state) => state.toggleStyle)
  return (
    <StyleChip
      role="checkbox"
      style={style}
      isSelected={isSelected}
      onPress={() => toggleStyle(style)}
      {...props}
    />
  )
}

/** The style chips that the Map and Sites tabs share. */
export function StyleFilter(props: StyleFilterProps): ReactElement {
  // The outer view stops the scroll view from growing vertically.
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        <AllStylesChip {...props} />
        {SITE_STYLES.map((style) => (
          <StyleFilterChip key={style} style={style} {...props} />
        ))}
      </ScrollView>
    </View>
  )
}
