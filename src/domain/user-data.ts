import type { EarnedBadge } from "@/domain/badges"
import type { CustomSite } from "@/domain/site"
import type { Trip } from "@/domain/trip"
import type { Visit } from "@/domain/visit"
import type { VisitDraft } from "@/domain/visit-draft"

export interface Bookmark {
  siteId: string
  createdAt: string
}

/** Everything that the database holds. The arrays are in no particular order. */
export interface UserData {
  customSites: CustomSite[]
  visits: Visit[]
  drafts: VisitDraft[]
  earnedBadges: EarnedBadge[]
  bookmarks: Bookmark[]
  trips: Trip[]
}
