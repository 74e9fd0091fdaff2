import { deleteDraft, upsertDraft } from "@/db/draft-repository"
import { type DraftTarget, removeDraft, type VisitDraft } from "@/domain/visit-draft"
import type { ActionContext } from "@/stores/user-data/action-context"

export interface DraftActions {
  saveDraft: (draft: VisitDraft) => Promise<void>
  deleteDraft: (target: DraftTarget) => Promise<void>
}

export function createDraftActions({ commitChange }: ActionContext): DraftActions {
  return {
    saveDraft: async (draft) => {
      await commitChange(async (connection, { drafts }) => {
        await upsertDraft(connection, draft)
        return { drafts: [...removeDraft(drafts, draft), draft] }
      })
    },

    deleteDraft: async (target) => {
      await commitChange(async (connection, { drafts }) => {
        await deleteDraft(connection, target)
        return { drafts: removeDraft(drafts, target) }
      })
    },
  }
}
