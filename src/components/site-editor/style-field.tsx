import type { ReactElement } from "react"
import { View } from "react-native"

import { LabeledField } from "@/components/site-editor/labeled-field"
import { StyleChip } from "@/components/sites/style-chip"
import { SITE_STYLES, type SiteStyle } from "@/domain/site"

interface StyleFieldProps {
  value: SiteStyle | null
  error: string | undefined
  onChange: (style: SiteStyle) => void
}

export function StyleField({ value, error, onChange }: StyleFieldProps): ReactElement {
  return (
    <LabeledField label="Style" error={error}>
      <View role="radiogroup" aria-label="Style" className="-my-1 flex-row flex-wrap gap-x-2">
        {SITE_STYLES.map((style) => (
          <StyleChip
            key={style}
            role="radio"
            style={style}
            isSelected={style === value}
            onPress={() => onChange(style)}
          />
        ))}
      </View>
    </LabeledField>
  )
}
