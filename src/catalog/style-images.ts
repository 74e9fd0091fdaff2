import { getSiteImage } from "@/catalog/images"
import { BUILT_IN_SITES } from "@/catalog/sites"
import { STYLES } from "@/catalog/styles"
import { findById } from "@/domain/collections"
import type { SiteStyle } from "@/domain/site"

/** Returns the illustration of the site that represents `style`. */
export function getStyleImage(style: SiteStyle): number {
  const { coverSiteId } = STYLES[style]
  const coverSite = findById(BUILT_IN_SITES, coverSiteId)
  if (!coverSite) {
    throw new Error(`coverSiteId=${coverSiteId} of style=${style} is not in the catalog`)
  }
  return getSiteImage(coverSite)
}
