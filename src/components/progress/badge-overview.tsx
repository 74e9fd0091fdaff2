import type { ReactElement } from "react"
import { View } from "react-native"

import { BadgeImage } from "@/components/progress/badge-image"
import { formatBadgeCount } from "@/components/progress/badge-labels"
import { CheckMark } from "@/components/ui/check-mark"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { type BadgeStatus, getEarnedDate, isBadgeEarned } from "@/domain/badges"
import { formatLongDate } from "@/domain/calendar-date"

/** A badge's art and rule, with its date or how far along the user is. */
export function BadgeOverview({ status }: { status: BadgeStatus }): ReactElement {
  const { badge, count, targetCount } = status

  return (
    <View className="items-center px-4">
      <BadgeImage status={status} className="size-36" />
      <Text role="heading" variant="display" className="mt-5 text-center">
        {badge.title}
      </Text>
      <Text className="text-center text-muted-foreground">{badge.description}</Text>
      {isBadgeEarned(status) ? (
        <View className="mt-5 max-w-full flex-row items-center gap-2 rounded-3xl bg-card py-2 pr-4 pl-2">
          <CheckMark />
          <Text className="shrink text-sm font-medium">
            {`Earned ${formatLongDate(getEarnedDate(status))}`}
          </Text>
        </View>
      ) : (
        <View className="mt-5 gap-1.5 self-stretch">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="label">{formatBadgeCount(status)}</Text>
            <Text variant="secondary">{`${targetCount - count} to go`}</Text>
          </View>
          <ProgressBar label={badge.title} fraction={count / targetCount} color="accent" />
        </View>
      )}
    </View>
  )
}
