import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { useWindowDimensions } from "react-native"

import { STYLES } from "@/catalog/styles"
import { getAccessLabel } from "@/components/sites/access-labels"
import { SiteSummary } from "@/components/sites/site-summary"
import { StyleLabel } from "@/components/sites/style-label"
import { CheckMark } from "@/components/ui/check-mark"
import { Icon } from "@/components/ui/icon"
import { ScalePressable } from "@/components/ui/scale-pressable"
import { formatCityAndState, type Site } from "@/domain/site"
import { joinLabelParts } from "@/lib/accessibility"

/** On a narrower screen, or with larger text, the text needs the trailing icon's space. */
const MIN_WIDTH_FOR_ICON = 340

interface CalloutCardProps {
  site: Site
  isVisited: boolean
  /** Such as "1 of 9 here", if other sites share the pin. */
  pageLabel?: string
  onPress: () => void
}

export function CalloutCard({
  site,
  isVisited,
  pageLabel,
  onPress,
}: CalloutCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions()
  const icon = isVisited ? <CheckMark /> : <Icon glyph={ChevronRight} color="muted-foreground" />
  const detail = pageLabel ?? getAccessLabel(site)
  return (
    <ScalePressable
      aria-label={joinLabelParts(
        site.name,
        formatCityAndState(site),
        STYLES[site.style].title,
        detail,
        isVisited && "visited",
      )}
      accessibilityHint="Shows this site"
      className="grow flex-row items-center gap-1 rounded-2xl border border-border bg-elevated p-2.5 shadow-md"
      onPress={onPress}
    >
      <SiteSummary site={site}>
        <StyleLabel style={site.style} detail={detail} />
      </SiteSummary>
      {width / fontScale >= MIN_WIDTH_FOR_ICON && icon}
    </ScalePressable>
  )
}
