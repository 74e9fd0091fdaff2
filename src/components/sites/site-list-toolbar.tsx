import ArrowDownAZ from "lucide-react-native/icons/arrow-down-a-z"
import Bookmark from "lucide-react-native/icons/bookmark"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleDashed from "lucide-react-native/icons/circle-dashed"
import Landmark from "lucide-react-native/icons/landmark"
import LocateFixed from "lucide-react-native/icons/locate-fixed"
import MapIcon from "lucide-react-native/icons/map"
import type { ReactElement } from "react"
import { View } from "react-native"

import { type Choice, ChoiceMenu } from "@/components/ui/choice-menu"
import { LiveText } from "@/components/ui/live-text"
import type { StatusFilter } from "@/domain/site-filter"
import type { SiteSort } from "@/domain/site-index"
import { formatCount } from "@/domain/text"
import { useFilters } from "@/hooks/use-stores"

const STATUS_CHOICES: Choice<StatusFilter>[] = [
  { value: "all", label: "All sites", icon: Landmark },
  { value: "bookmarked", label: "Want to visit", icon: Bookmark },
  { value: "unvisited", label: "Not visited", icon: CircleDashed },
  { value: "visited", label: "Visited", icon: CircleCheck },
]

const SORT_CHOICES: Choice<SiteSort>[] = [
  { value: "name", label: "A–Z", icon: ArrowDownAZ },
  { value: "state", label: "State", icon: MapIcon },
  { value: "distance", label: "Near Me", icon: LocateFixed },
]

interface SiteListToolbarProps {
  siteCount: number
  sort: SiteSort
  onSortChange: (sort: SiteSort) => void
}

export function SiteListToolbar({
  siteCount,
  sort,
  onSortChange,
}: SiteListToolbarProps): ReactElement {
  const statusFilter = useFilters((state) => state.statusFilter)
  const setStatusFilter = useFilters((state) => state.setStatusFilter)

  return (
    <View className="flex-row flex-wrap items-center justify-end px-2">
      <View className="grow px-2">
        <LiveText variant="secondary">{formatCount(siteCount, "site")}</LiveText>
      </View>
      <ChoiceMenu
        title="Show"
        choices={STATUS_CHOICES}
        value={statusFilter}
        onChange={setStatusFilter}
      />
      <ChoiceMenu title="Sort by" choices={SORT_CHOICES} value={sort} onChange={onSortChange} />
    </View>
  )
}
