import type { BackupRecords } from "@/backup/format"
import { groupBy } from "@/domain/collections"
import type { SavedData } from "@/domain/merge"

export function createEmptyRecords(): BackupRecords {
  return flattenData({ customSites: [], visits: [], earnedBadges: [], bookmarks: [], trips: [] })
}

/** Moves each visit's features and photos into their own sections. */
export function flattenData(data: SavedData): BackupRecords {
  return {
    customSites: data.customSites,
    visits: data.visits.map(({ photos: _photos, featureIds: _featureIds, ...fields }) => fields),
    visitFeatures: data.visits.flatMap((visit) =>
      visit.featureIds.map((featureId) => ({ visitId: visit.id, featureId })),
    ),
    earnedBadges: data.earnedBadges,
    bookmarks: data.bookmarks,
    trips: data.trips,
    photos: data.visits.flatMap((visit) =>
      visit.photos.map(({ id, fileUri }, order) => ({ id, fileUri, visitId: visit.id, order })),
    ),
  }
}

/** The inverse of `flattenData`. */
export function nestRecords({
  visits,
  visitFeatures,
  photos,
  ...others
}: BackupRecords): SavedData {
  const orderedPhotos = [...photos].sort((left, right) => left.order - right.order)
  const photosByVisitId = groupBy(orderedPhotos, (photo) => photo.visitId)
  const featuresByVisitId = groupBy(visitFeatures, (feature) => feature.visitId)
  return {
    ...others,
    visits: visits.map((visit) => ({
      ...visit,
      photos: photosByVisitId.get(visit.id)?.map(({ id, fileUri }) => ({ id, fileUri })) ?? [],
      featureIds: featuresByVisitId.get(visit.id)?.map((feature) => feature.featureId) ?? [],
    })),
  }
}
