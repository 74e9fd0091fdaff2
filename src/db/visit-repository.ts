import { groupBy } from "@/domain/collections"
import type { Visit, VisitPhoto } from "@/domain/visit"
import type { SqlConnection } from "@/services/sql-connection"

export async function selectVisits(connection: SqlConnection): Promise<Visit[]> {
  const visitRows = await connection.selectRows<Omit<Visit, "photos" | "featureIds">>(
    `SELECT id, site_id AS siteId, visit_date AS visitDate, rating, notes,
       created_at AS createdAt, updated_at AS updatedAt
     FROM visits`,
  )
  const photoRows = await connection.selectRows<VisitPhoto & { visitId: string }>(
    `SELECT id, visit_id AS visitId, file_uri AS fileUri
     FROM visit_photos ORDER BY visit_id, sort_order`,
  )
  const featureRows = await connection.selectRows<{ visitId: string; featureId: string }>(
    "SELECT visit_id AS visitId, feature_id AS featureId FROM visit_features ORDER BY rowid",
  )

  const photosByVisitId = groupBy(photoRows, (row) => row.visitId)
  const featuresByVisitId = groupBy(featureRows, (row) => row.visitId)
  return visitRows.map((columns) => ({
    ...columns,
    photos: photosByVisitId.get(columns.id)?.map(({ id, fileUri }) => ({ id, fileUri })) ?? [],
    featureIds: featuresByVisitId.get(columns.id)?.map((row) => row.featureId) ?? [],
  }))
}

/** Replaces the visit together with its photo and feature rows. */
export async function upsertVisit(connection: SqlConnection, visit: Visit): Promise<void> {
  await deleteVisit(connection, visit.id)
  await connection.runStatement(
    `INSERT INTO visits (id, site_id, visit_date, rating, notes, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      visit.id,
      visit.siteId,
      visit.visitDate,
      visit.rating,
      visit.notes,
      visit.createdAt,
      visit.updatedAt,
    ],
  )
  for (const [index, photo] of visit.photos.entries()) {
    await connection.runStatement(
      "INSERT INTO visit_photos (id, visit_id, file_uri, sort_order) VALUES (?, ?, ?, ?)",
      [photo.id, visit.id, photo.fileUri, index],
    )
  }
  for (const featureId of visit.featureIds) {
    await connection.runStatement(
      "INSERT INTO visit_features (visit_id, feature_id) VALUES (?, ?)",
      [visit.id, featureId],
    )
  }
}

/** Cascades to the visit's photo rows, feature rows and draft. */
export function deleteVisit(connection: SqlConnection, visitId: string): Promise<void> {
  return connection.runStatement("DELETE FROM visits WHERE id = ?", [visitId])
}
