import type { ReactElement } from "react"

import { getBadgeImage, getLockedBadgeImage } from "@/catalog/images"
import { Image } from "@/components/ui/image"
import { type BadgeStatus, isBadgeEarned } from "@/domain/badges"
import { mergeClasses } from "@/lib/class-names"

interface BadgeImageProps {
  status: BadgeStatus
  /** Sets the size. */
  className: string
}

export function BadgeImage({ status, className }: BadgeImageProps): ReactElement {
  const badgeId = status.badge.id
  return isBadgeEarned(status) ? (
    <Image source={getBadgeImage(badgeId)} className={className} />
  ) : (
    <Image
      source={getLockedBadgeImage(badgeId)}
      className={mergeClasses("opacity-45 dark:opacity-35", className)}
    />
  )
}
