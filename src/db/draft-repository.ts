import { type DraftTarget, getDraftKey, type VisitDraft } from "@/domain/visit-draft"
import type { SqlConnection } from "@/services/sql-connection"

export async function selectDrafts(connection: SqlConnection): Promise<VisitDraft[]> {
  const rows = await connection.selectRows<{ draftJson: string }>(
    "SELECT draft_json AS draftJson FROM visit_drafts",
  )
  return rows.map((row): VisitDraft => JSON.parse(row.draftJson))
}

export function upsertDraft(connection: SqlConnection, draft: VisitDraft): Promise<void> {
  return connection.runStatement(
    "REPLACE INTO visit_drafts (draft_key, site_id, visit_id, draft_json) VALUES (?, ?, ?, ?)",
    [getDraftKey(draft), draft.siteId, draft.visitId ?? null, JSON.stringify(draft)],
  )
}

export function deleteDraft(connection: SqlConnection, target: DraftTarget): Promise<void> {
  return connection.runStatement("DELETE FROM visit_drafts WHERE draft_key = ?", [
    getDraftKey(target),
  ])
}
