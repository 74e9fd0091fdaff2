import type { Meta } from "@storybook/react-native-web-vite"
import type { ReactElement } from "react"
import { View } from "react-native"

import { BADGES } from "@/catalog/badges"
import { BUILT_IN_SITES } from "@/catalog/sites"
import { BadgeImage } from "@/components/progress/badge-image"
import { Text } from "@/components/ui/text"
import { type EarnedBadge, getBadgeStatuses } from "@/domain/badges"
import { getProgress } from "@/domain/progress"

export default { title: "Badges" } satisfies Meta

function BadgeGrid({ earnedBadges }: { earnedBadges: EarnedBadge[] }): ReactElement {
  const statuses = getBadgeStatuses(BADGES, getProgress(BUILT_IN_SITES, []), earnedBadges)
  return (
    <View className="flex-row flex-wrap gap-4">
      {statuses.map((status) => (
        <View key={status.badge.id} className="items-center gap-1">
          <BadgeImage status={status} className="size-28" />
          <Text variant="secondary">{status.badge.title}</Text>
        </View>
      ))}
    </View>
  )
}

export function Earned(): ReactElement {
  const earnedAt = "2026-05-03T17:00:00.000Z"
  return <BadgeGrid earnedBadges={BADGES.map(({ id }) => ({ badgeId: id, earnedAt }))} />
}

export function Locked(): ReactElement {
  return <BadgeGrid earnedBadges={[]} />
}
