import { BADGES } from "@/catalog/badges"
import { type BadgeStatus, getBadgeStatuses } from "@/domain/badges"
import { useProgress } from "@/hooks/use-progress"
import { useUserData } from "@/hooks/use-stores"

export function useBadgeStatuses(): BadgeStatus[] {
  const progress = useProgress()
  const earnedBadges = useUserData((state) => state.earnedBadges)
  return getBadgeStatuses(BADGES, progress, earnedBadges)
}

export function useBadgeStatus(badgeId: string): BadgeStatus {
  const status = useBadgeStatuses().find(({ badge }) => badge.id === badgeId)
  if (!status) {
    throw new Error(`badgeId=${badgeId} is not in the catalog`)
  }
  return status
}
