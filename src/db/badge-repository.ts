import type { EarnedBadge } from "@/domain/badges"
import type { SqlConnection } from "@/services/sql-connection"

export function selectEarnedBadges(connection: SqlConnection): Promise<EarnedBadge[]> {
  return connection.selectRows(
    "SELECT badge_id AS badgeId, earned_at AS earnedAt FROM earned_badges",
  )
}

export function upsertEarnedBadge(connection: SqlConnection, badge: EarnedBadge): Promise<void> {
  return connection.runStatement("REPLACE INTO earned_badges (badge_id, earned_at) VALUES (?, ?)", [
    badge.badgeId,
    badge.earnedAt,
  ])
}
