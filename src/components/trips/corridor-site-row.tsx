import { memo, type ReactElement } from "react"
import { Pressable } from "react-native"

import { getAccessLabel } from "@/components/sites/access-labels"
import { SiteSummary } from "@/components/sites/site-summary"
import { SiteStatusLabels } from "@/components/trips/site-status-labels"
import { CheckboxIndicator } from "@/components/ui/check-mark"
import { Text } from "@/components/ui/text"
import { formatCityAndState, type Site } from "@/domain/site"
import { useStopSelection } from "@/hooks/use-stop-selection"
import { joinLabelParts } from "@/lib/accessibility"
import type { TripEditorStore } from "@/stores/trip-editor-store"

interface CorridorSiteRowProps {
  editor: TripEditorStore
  site: Site
  offsetLabel: string
  isVisited: boolean
  isBookmarked: boolean
}

/** A row that toggles a stop. Memoized, because React Compiler does not cache list items. */
export const CorridorSiteRow = memo(function CorridorSiteRow({
  editor,
  site,
  offsetLabel,
  isVisited,
  isBookmarked,
}: CorridorSiteRowProps): ReactElement {
  const { isSelected, toggleSelection } = useStopSelection(editor, [site.id])
  const accessLabel = getAccessLabel(site)

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinLabelParts(
        site.name,
        formatCityAndState(site),
        offsetLabel,
        accessLabel,
        isVisited && "visited",
        isBookmarked && "want to visit",
      )}
      className="flex-row items-center gap-2 px-4 py-3 active:bg-card"
      onPress={toggleSelection}
    >
      <SiteSummary site={site}>
        <Text variant="secondary">
          <Text className="text-sm font-medium">{offsetLabel}</Text> · {accessLabel}
        </Text>
        <SiteStatusLabels isVisited={isVisited} isBookmarked={isBookmarked} />
      </SiteSummary>
      <CheckboxIndicator isChecked={isSelected} />
    </Pressable>
  )
})
