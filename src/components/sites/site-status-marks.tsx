import Bookmark from "lucide-react-native/icons/bookmark"
import type { ReactElement } from "react"
import { View } from "react-native"

import { CheckMark } from "@/components/ui/check-mark"
import { Icon } from "@/components/ui/icon"

interface SiteStatusMarksProps {
  isVisited?: boolean
  isBookmarked?: boolean
}

export function SiteStatusMarks({
  isVisited,
  isBookmarked,
}: SiteStatusMarksProps): ReactElement | null {
  if (!isVisited && !isBookmarked) {
    return null
  }
  return (
    <View className="flex-row items-center gap-1">
      {isBookmarked && <Icon glyph={Bookmark} color="accent" isFilled />}
      {isVisited && <CheckMark />}
    </View>
  )
}
