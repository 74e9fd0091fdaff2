import { useServices } from "@/hooks/use-services"
import { useBookmarkedSiteIds } from "@/hooks/use-sites"
import { useUserData } from "@/hooks/use-stores"
import { useToasts } from "@/hooks/use-toasts"

export function useBookmark(siteId: string): { isBookmarked: boolean; toggleBookmark: () => void } {
  const { haptics } = useServices()
  const { showFailure } = useToasts()
  const toggleBookmark = useUserData((state) => state.toggleBookmark)

  return {
    isBookmarked: useBookmarkedSiteIds().has(siteId),
    toggleBookmark: () => {
      haptics.playSelection()
      toggleBookmark(siteId).catch((error: unknown) => showFailure("Bookmark not changed", error))
    },
  }
}
