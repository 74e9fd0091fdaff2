import Bookmark from "lucide-react-native/icons/bookmark"
import CircleCheck from "lucide-react-native/icons/circle-check"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

interface SiteStatusLabelsProps {
  isVisited: boolean
  isBookmarked: boolean
}

/** The marks have words here, because a bare check mark beside a checkbox reads as a selection. */
export function SiteStatusLabels({ isVisited, isBookmarked }: SiteStatusLabelsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {isVisited && (
        <View className="flex-row items-center gap-1">
          <Icon glyph={CircleCheck} color="muted-foreground" size={14} />
          <Text variant="secondary">Visited</Text>
        </View>
      )}
      {isBookmarked && (
        <View className="flex-row items-center gap-1">
          <Icon glyph={Bookmark} color="accent" size={14} isFilled />
          <Text className="text-sm font-medium text-accent">Want to visit</Text>
        </View>
      )}
    </View>
  )
}
