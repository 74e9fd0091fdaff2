import type { Completion, Progress } from "@/domain/progress"
import { type Site, SITE_STYLES, type SiteStyle } from "@/domain/site"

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

export interface BadgeProgress {
  count: number
  targetCount: number
  /** Empty unless the badge requires a whole set. */
  remainingSites: Site[]
}

export function getBadgeProgress(badge: Badge, progress: Progress): BadgeProgress {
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

function countVisitedStyles(progress: Progress): number {
  return SITE_STYLES.filter((style) => progress.styles[style].visitedCount > 0).length
}

function getCountProgress(badge: Badge, count: number): BadgeProgress {
  return { count, targetCount: badge.threshold, remainingSites: [] }
}

function getSetProgress({ visitedCount, totalCount, remainingSites }: Completion): BadgeProgress {
  return { count: visitedCount, targetCount: totalCount, remainingSites }
}
