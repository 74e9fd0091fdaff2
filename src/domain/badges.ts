import { type CalendarDate, toCalendarDate } from "@/domain/calendar-date"
import type { Completion, Progress } from "@/domain/progress"
import { type Site, SITE_STYLES, type SiteStyle } from "@/domain/site"
import { compareStrings } from "@/domain/text"

export interface Badge {
  id: string
  title: string
  description: string
  /** "built-in-sites" and the style rules require a whole set. The others count to `threshold`. */
  rule: "sites" | "styles" | "states" | "features" | "built-in-sites" | SiteStyle
  /** For a set, its size on a fresh install. Custom sites make a style's set larger. */
  threshold: number
}

export interface EarnedBadge {
  badgeId: string
  earnedAt: string
}

interface BadgeProgress {
  count: number
  targetCount: number
  /** Empty unless the badge requires a whole set. */
  remainingSites: Site[]
}

export interface BadgeStatus extends BadgeProgress {
  badge: Badge
  /** Undefined while the badge is locked. */
  earnedAt: string | undefined
}

type EarnedBadgeStatus = BadgeStatus & { earnedAt: string }

export function isBadgeEarned(status: BadgeStatus): status is EarnedBadgeStatus {
  return status.earnedAt !== undefined
}

/** Returns the day of the award in the current time zone. */
export function getEarnedDate(status: EarnedBadgeStatus): CalendarDate {
  return toCalendarDate(new Date(status.earnedAt))
}

/** Returns the earned badges, newest first, then the locked ones, closest to completion first. */
export function getBadgeStatuses(
  badges: Badge[],
  progress: Progress,
  earnedBadges: EarnedBadge[],
): BadgeStatus[] {
  const statuses: BadgeStatus[] = badges.map((badge) => ({
    badge,
    earnedAt: earnedBadges.find((earned) => earned.badgeId === badge.id)?.earnedAt,
    ...getBadgeProgress(badge, progress),
  }))
  const earnedStatuses = statuses
    .filter(isBadgeEarned)
    .sort((left, right) => compareStrings(right.earnedAt, left.earnedAt))
  const lockedStatuses = statuses
    .filter((status) => !isBadgeEarned(status))
    .sort((left, right) => right.count / right.targetCount - left.count / left.targetCount)
  return [...earnedStatuses, ...lockedStatuses]
}

/** Returns the badges whose rule `progress` meets and that are not in `earnedBadges`. */
export function findNewBadges(
  badges: Badge[],
  progress: Progress,
  earnedBadges: EarnedBadge[],
): Badge[] {
  return badges.filter((badge) => {
    const { count, targetCount } = getBadgeProgress(badge, progress)
    return count >= targetCount && !earnedBadges.some((earned) => earned.badgeId === badge.id)
  })
}

function getBadgeProgress(badge: Badge, progress: Progress): BadgeProgress {
  switch (badge.rule) {
    case "sites":
      return getCountProgress(badge, progress.overall.visitedCount)
    case "styles":
      return getCountProgress(badge, countVisitedStyles(progress))
    case "states":
      return getCountProgress(badge, progress.visitedStateCodes.size)
    case "features":
      return getCountProgress(badge, progress.observationCount)
    case "built-in-sites":
      return getSetProgress(progress.builtIn)
    default:
      return getSetProgress(progress.styles[badge.rule])
  }
}

function countVisitedStyles(progress: Progress): number {
  return SITE_STYLES.filter((style) => progress.styles[style].visitedCount > 0).length
}

function getCountProgress(badge: Badge, count: number): BadgeProgress {
  return { count, targetCount: badge.threshold, remainingSites: [] }
}

function getSetProgress({ visitedCount, totalCount, remainingSites }: Completion): BadgeProgress {
  return { count: visitedCount, targetCount: totalCount, remainingSites }
}
