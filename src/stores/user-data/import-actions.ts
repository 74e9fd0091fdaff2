import { selectUserData, upsertUserData } from "@/db/user-data-repository"
import type { Badge } from "@/domain/badges"
import type { SavedData } from "@/domain/merge"
import { discardPhotos } from "@/files/photo-files"
import type { ActionContext } from "@/stores/user-data/action-context"

export interface ImportActions {
  /**
   * Inserts or replaces `changes` in one transaction. Their photo files must already exist.
   * Resolves to the new badges.
   */
  importRecords: (changes: SavedData) => Promise<Badge[]>
}

export function createImportActions({
  services,
  getData,
  commitChange,
}: ActionContext): ImportActions {
  return {
    importRecords: async (changes) => {
      const previousPhotos = getData().visits.flatMap((visit) => visit.photos)
      const newBadges = await commitChange(async (connection, { drafts }) => {
        // Replacing a visit cascades to its draft, so the drafts are written again.
        await upsertUserData(connection, { ...changes, drafts })
        return selectUserData(connection)
      })
      const { visits, drafts } = getData()
      const retainedPhotos = [...visits, ...drafts].flatMap((record) => record.photos)
      discardPhotos(services.fileSystem, previousPhotos, retainedPhotos)
      return newBadges
    },
  }
}
