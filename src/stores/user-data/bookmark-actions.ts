import { deleteBookmark, upsertBookmark } from "@/db/bookmark-repository"
import type { ActionContext } from "@/stores/user-data/action-context"

export interface BookmarkActions {
  toggleBookmark: (siteId: string) => Promise<void>
}

export function createBookmarkActions({ services, commitChange }: ActionContext): BookmarkActions {
  return {
    toggleBookmark: async (siteId) => {
      await commitChange(async (connection, { bookmarks }) => {
        if (bookmarks.some((bookmark) => bookmark.siteId === siteId)) {
          await deleteBookmark(connection, siteId)
          return { bookmarks: bookmarks.filter((bookmark) => bookmark.siteId !== siteId) }
        }
        const bookmark = { siteId, createdAt: services.getCurrentTime().toISOString() }
        await upsertBookmark(connection, bookmark)
        return { bookmarks: [...bookmarks, bookmark] }
      })
    },
  }
}
