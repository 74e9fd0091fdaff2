import { memo, type ReactElement } from "react"
import { Pressable, View } from "react-native"

import { getSiteImage } from "@/catalog/images"
import { getAccessLabel } from "@/components/sites/access-labels"
import { SiteStatusLabels } from "@/components/trips/site-status-labels"
import { CheckboxIndicator } from "@/components/ui/check-mark"
import { Image } from "@/components/ui/image"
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
      className="flex-row items-center gap-3.5 px-4 py-3 active:bg-card"
      onPress={toggleSelection}
    >
      <Image source={getSiteImage(site)} recyclingKey={site.id} className="size-17 rounded-lg" />
      <View className="flex-1">
        <Text variant="title" numberOfLines={3}>
          {site.name}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {formatCityAndState(site)}
        </Text>
        <Text variant="secondary">
          <Text className="text-sm font-medium">{offsetLabel}</Text> · {accessLabel}
        </Text>
        <SiteStatusLabels isVisited={isVisited} isBookmarked={isBookmarked} />
      </View>
      <CheckboxIndicator isChecked={isSelected} />
    </Pressable>
  )
})
