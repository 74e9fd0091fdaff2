import type { Bookmark } from "@/domain/user-data"
import type { SqlConnection } from "@/services/sql-connection"

export function selectBookmarks(connection: SqlConnection): Promise<Bookmark[]> {
  return connection.selectRows("SELECT site_id AS siteId, created_at AS createdAt FROM bookmarks")
}

export function upsertBookmark(connection: SqlConnection, bookmark: Bookmark): Promise<void> {
  return connection.runStatement("REPLACE INTO bookmarks (site_id, created_at) VALUES (?, ?)", [
    bookmark.siteId,
    bookmark.createdAt,
  ])
}

export function deleteBookmark(connection: SqlConnection, siteId: string): Promise<void> {
  return connection.runStatement("DELETE FROM bookmarks WHERE site_id = ?", [siteId])
}
