import { type BadgeStatus, getEarnedDate, isBadgeEarned } from "@/domain/badges"
import { formatLongDate } from "@/domain/calendar-date"

/** "7 of 10" */
export function formatBadgeCount({ count, targetCount }: BadgeStatus): string {
  return `${count} of ${targetCount}`
}

/** Read by screen readers. */
export function getBadgeLabel(status: BadgeStatus): string {
  const { title } = status.badge
  return isBadgeEarned(status)
    ? `${title}, earned ${formatLongDate(getEarnedDate(status))}`
    : `${title}, locked, ${formatBadgeCount(status)}`
}
