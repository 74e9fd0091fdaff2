import type { ReactElement } from "react"
import { View } from "react-native"

import { STYLES } from "@/catalog/styles"
import { StyleShape } from "@/components/sites/style-shape"
import { Text } from "@/components/ui/text"
import type { SiteStyle } from "@/domain/site"
import { useThemeColor } from "@/lib/theme"

interface StyleLabelProps {
  style: SiteStyle
  /** Follows the style's name, as in "Prairie · Tours". */
  detail?: string
}

export function StyleLabel({ style, detail }: StyleLabelProps): ReactElement {
  const color = useThemeColor(style)
  return (
    <View className="flex-row items-baseline gap-1.5">
      <StyleShape style={style} />
      <Text variant="secondary" className="shrink">
        <Text className="text-sm font-medium" style={{ color }}>
          {STYLES[style].title}
        </Text>
        {detail ? ` · ${detail}` : null}
      </Text>
    </View>
  )
}
