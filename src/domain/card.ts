import { formatLongDate } from "@/domain/calendar-date"
import { getNotesExcerpt } from "@/domain/notes-excerpt"
import type { ImageSize } from "@/domain/photo"
import type { Completion } from "@/domain/progress"
import { normalizeText } from "@/domain/search-text"
import { formatCityAndState, type Site, type SiteStyle } from "@/domain/site"
import type { Visit } from "@/domain/visit"

/** In pixels. */
export const CARD_SIZE: ImageSize = { width: 1080, height: 1350 }

const MAX_SLUG_LENGTH = 48

export type CardLayout = "art-glass" | "poster"

export interface VisitCardContent {
  siteName: string
  style: SiteStyle
  location: string
  date: string
  rating: number
  /** Empty for a card without notes. */
  excerpt: string
}

export function getVisitCardContent(visit: Visit, site: Site): VisitCardContent {
  return {
    siteName: site.name,
    style: site.style,
    location: formatCityAndState(site),
    date: formatLongDate(visit.visitDate),
    rating: visit.rating,
    excerpt: getNotesExcerpt(visit.notes),
  }
}

/** Returns null if a capture already has the size of a card. */
export function getCardResize({ width, height }: ImageSize): ImageSize | null {
  return width === CARD_SIZE.width && height === CARD_SIZE.height ? null : CARD_SIZE
}

/** Keeps only the ASCII letters and digits of `title`, which may be a user's text. */
export function createCardFileName(title: string, uniqueSuffix: string): string {
  const words =
    normalizeText(title)
      .slice(0, MAX_SLUG_LENGTH)
      .match(/[a-z0-9]+/g) ?? []
  return `${["clerestory", ...words, uniqueSuffix].join("-")}.jpg`
}

/** Returns the line below the collection card's "n / total". */
export function getCollectionCaption({ visitedCount, totalCount }: Completion): string {
  if (visitedCount === 0) {
    return "Every one still ahead of me"
  }
  if (visitedCount === totalCount) {
    return "I’ve seen every one"
  }
  return `sites visited, ${totalCount - visitedCount} to go`
}
