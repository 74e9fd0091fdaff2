import type { EarnedBadge } from "@/domain/badges"
import { indexById } from "@/domain/collections"
import type { UserData } from "@/domain/user-data"
import type { Visit } from "@/domain/visit"

/** The records that a backup holds. Timestamps are in UTC with milliseconds, and sort as strings. */
export type SavedData = Omit<UserData, "drafts">

/** What a merge does with the incoming records of one kind. */
export interface MergeCounts {
  addedCount: number
  updatedCount: number
  unchangedCount: number
}

export type RecordKind = keyof SavedData | "photos"

export interface MergePlan {
  /** The records to insert or replace. */
  changes: SavedData
  counts: Record<RecordKind, MergeCounts>
  /** Local photos that the newer versions of their visits no longer have. */
  removedPhotoCount: number
}

export function isNewer(incoming: { updatedAt: string }, local: { updatedAt: string }): boolean {
  return incoming.updatedAt > local.updatedAt
}

function isEarnedEarlier(incoming: EarnedBadge, local: EarnedBadge): boolean {
  return incoming.earnedAt < local.earnedAt
}

export function planMerge(local: SavedData, incoming: SavedData): MergePlan {
  const sites = mergeRecords(local.customSites, incoming.customSites, "id", isNewer)
  const visits = mergeRecords(local.visits, incoming.visits, "id", isNewer)
  const badges = mergeRecords(local.earnedBadges, incoming.earnedBadges, "badgeId", isEarnedEarlier)
  const bookmarks = mergeRecords(local.bookmarks, incoming.bookmarks, "siteId", () => false)
  const trips = mergeRecords(local.trips, incoming.trips, "id", isNewer)

  const changedVisitsById = indexById(visits.changes)
  const replacedVisits = local.visits.filter((visit) => changedVisitsById.has(visit.id))
  const addedPhotoCount = countPhotosNotIn(visits.changes, replacedVisits)
  return {
    changes: {
      customSites: sites.changes,
      visits: replaceTakenPhotoIds(visits.changes, local.visits),
      earnedBadges: badges.changes,
      bookmarks: bookmarks.changes,
      trips: trips.changes,
    },
    counts: {
      customSites: sites.counts,
      visits: visits.counts,
      earnedBadges: badges.counts,
      bookmarks: bookmarks.counts,
      trips: trips.counts,
      photos: {
        addedCount: addedPhotoCount,
        updatedCount: 0,
        unchangedCount: countPhotos(incoming.visits) - addedPhotoCount,
      },
    },
    removedPhotoCount: countPhotosNotIn(replacedVisits, visits.changes),
  }
}

export function hasRecordChanges(plan: MergePlan): boolean {
  return Object.values(plan.changes).some((records) => records.length > 0)
}

export function countPhotos(visits: Visit[]): number {
  return visits.reduce((count, visit) => count + visit.photos.length, 0)
}

function mergeRecords<Item>(
  localItems: Item[],
  incomingItems: Item[],
  key: keyof Item,
  shouldReplace: (incoming: NoInfer<Item>, local: NoInfer<Item>) => boolean,
): { changes: Item[]; counts: MergeCounts } {
  const localItemsByKey = new Map(localItems.map((item) => [item[key], item]))
  const changes: Item[] = []
  const counts = { addedCount: 0, updatedCount: 0, unchangedCount: 0 }
  for (const item of incomingItems) {
    const localItem = localItemsByKey.get(item[key])
    if (localItem === undefined) {
      changes.push(item)
      counts.addedCount += 1
    } else if (shouldReplace(item, localItem)) {
      changes.push(item)
      counts.updatedCount += 1
    } else {
      counts.unchangedCount += 1
    }
  }
  return { changes, counts }
}

function indexVisitIdsByPhotoId(visits: Visit[]): Map<string, string> {
  return new Map(visits.flatMap((visit) => visit.photos.map((photo) => [photo.id, visit.id])))
}

function countPhotosNotIn(visits: Visit[], otherVisits: Visit[]): number {
  const otherPhotoIds = indexVisitIdsByPhotoId(otherVisits)
  return visits.flatMap((visit) => visit.photos).filter(({ id }) => !otherPhotoIds.has(id)).length
}

/** Photo ids are unique across visits. A photo's generated `fileUri` stands in for a taken id. */
function replaceTakenPhotoIds(visits: Visit[], localVisits: Visit[]): Visit[] {
  const ownerIds = indexVisitIdsByPhotoId(localVisits)
  return visits.map((visit) => ({
    ...visit,
    photos: visit.photos.map((photo) => {
      const isTaken = ownerIds.has(photo.id) && ownerIds.get(photo.id) !== visit.id
      return isTaken ? { ...photo, id: photo.fileUri } : photo
    }),
  }))
}
