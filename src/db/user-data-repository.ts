import { selectEarnedBadges, upsertEarnedBadge } from "@/db/badge-repository"
import { selectBookmarks, upsertBookmark } from "@/db/bookmark-repository"
import { selectCustomSites, upsertCustomSite } from "@/db/custom-site-repository"
import { selectDrafts, upsertDraft } from "@/db/draft-repository"
import { selectTrips, upsertTrip } from "@/db/trip-repository"
import { selectVisits, upsertVisit } from "@/db/visit-repository"
import type { UserData } from "@/domain/user-data"
import type { SqlConnection } from "@/services/sql-connection"

/** Reads every table, in a number of queries that does not depend on the data. */
export async function selectUserData(connection: SqlConnection): Promise<UserData> {
  return {
    customSites: await selectCustomSites(connection),
    visits: await selectVisits(connection),
    drafts: await selectDrafts(connection),
    earnedBadges: await selectEarnedBadges(connection),
    bookmarks: await selectBookmarks(connection),
    trips: await selectTrips(connection),
  }
}

/** Inserts or replaces the given records, and leaves all others as they are. */
export async function upsertUserData(
  connection: SqlConnection,
  records: Partial<UserData>,
): Promise<void> {
  for (const site of records.customSites ?? []) {
    await upsertCustomSite(connection, site)
  }
  for (const visit of records.visits ?? []) {
    await upsertVisit(connection, visit)
  }
  for (const draft of records.drafts ?? []) {
    await upsertDraft(connection, draft)
  }
  for (const badge of records.earnedBadges ?? []) {
    await upsertEarnedBadge(connection, badge)
  }
  for (const bookmark of records.bookmarks ?? []) {
    await upsertBookmark(connection, bookmark)
  }
  for (const trip of records.trips ?? []) {
    await upsertTrip(connection, trip)
  }
}
