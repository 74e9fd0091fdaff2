import type { ReactElement } from "react"

import { STYLES } from "@/catalog/styles"
import { StyleShape } from "@/components/sites/style-shape"
import { Chip } from "@/components/ui/chip"
import type { SiteStyle } from "@/domain/site"

interface StyleChipProps {
  style: SiteStyle
  onPress: () => void
  role?: "button" | "checkbox" | "radio"
  isSelected?: boolean
  isElevated?: boolean
}

export function StyleChip({ style, ...chipProps }: StyleChipProps): ReactElement {
  const shape = <StyleShape style={style} isInverted={chipProps.isSelected} />
  return <Chip label={STYLES[style].title} leading={shape} {...chipProps} />
}
