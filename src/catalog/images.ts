import { BADGE_IMAGES } from "@/assets/images/badges"
import { LOCKED_BADGE_IMAGES } from "@/assets/images/badges-locked"
import { FEATURE_IMAGES } from "@/assets/images/features"
import { ORNAMENT_IMAGES } from "@/assets/images/ornaments"
import { GRAY_ORNAMENT_IMAGES } from "@/assets/images/ornaments-gray"
import { SITE_IMAGES } from "@/assets/images/sites"
import { GRAY_SITE_IMAGES } from "@/assets/images/sites-gray"
import type { Site } from "@/domain/site"

/** Returns a built-in site's illustration, or the ornament of a custom site's style. */
export function getSiteImage(site: Site): number {
  return site.isCustom ? ORNAMENT_IMAGES[site.style] : getImage(SITE_IMAGES, site.id)
}

export function getGraySiteImage(site: Site): number {
  return site.isCustom ? GRAY_ORNAMENT_IMAGES[site.style] : getImage(GRAY_SITE_IMAGES, site.id)
}

export function getFeatureImage(featureId: string): number {
  return getImage(FEATURE_IMAGES, featureId)
}

export function getBadgeImage(badgeId: string): number {
  return getImage(BADGE_IMAGES, badgeId)
}

export function getLockedBadgeImage(badgeId: string): number {
  return getImage(LOCKED_BADGE_IMAGES, badgeId)
}

function getImage(images: Record<string, number>, id: string): number {
  const image = images[id]
  if (image === undefined) {
    throw new Error(`id=${id} has no image; add its SVG and run "npm run generate:assets"`)
  }
  return image
}
