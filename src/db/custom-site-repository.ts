import type { CustomSite } from "@/domain/site"
import type { SqlConnection } from "@/services/sql-connection"

type CustomSiteRow = Omit<CustomSite, "isCustom" | "typicalFeatureIds"> & { featureIdsJson: string }

export async function selectCustomSites(connection: SqlConnection): Promise<CustomSite[]> {
  const rows = await connection.selectRows<CustomSiteRow>(
    `SELECT id, name, style, city, state_code AS stateCode, latitude, longitude,
       year_completed AS yearCompleted, description, typical_feature_ids_json AS featureIdsJson,
       created_at AS createdAt, updated_at AS updatedAt
     FROM custom_sites`,
  )
  return rows.map(({ featureIdsJson, ...columns }) => ({
    ...columns,
    typicalFeatureIds: JSON.parse(featureIdsJson),
    isCustom: true,
  }))
}

export function upsertCustomSite(connection: SqlConnection, site: CustomSite): Promise<void> {
  return connection.runStatement(
    `REPLACE INTO custom_sites (id, name, style, city, state_code, latitude, longitude,
       year_completed, description, typical_feature_ids_json, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      site.id,
      site.name,
      site.style,
      site.city,
      site.stateCode,
      site.latitude,
      site.longitude,
      site.yearCompleted,
      site.description,
      JSON.stringify(site.typicalFeatureIds),
      site.createdAt,
      site.updatedAt,
    ],
  )
}

/** Deletes the site and every row that refers to it. */
export async function deleteCustomSite(connection: SqlConnection, siteId: string): Promise<void> {
  await connection.runStatement("DELETE FROM visits WHERE site_id = ?", [siteId])
  await connection.runStatement("DELETE FROM visit_drafts WHERE site_id = ?", [siteId])
  await connection.runStatement("DELETE FROM bookmarks WHERE site_id = ?", [siteId])
  await connection.runStatement("DELETE FROM trip_stops WHERE site_id = ?", [siteId])
  await connection.runStatement("DELETE FROM custom_sites WHERE id = ?", [siteId])
}
