import { getBadgeImage } from "@/catalog/images"
import type { Badge } from "@/domain/badges"
import { useServices } from "@/hooks/use-services"
import { showToast } from "@/lib/toast"
import { StorageFullError } from "@/services/storage-full-error"

interface Toasts {
  /** Shows the new badges in place of `title`, if there are any. */
  showSuccess: (title: string, newBadges?: Badge[]) => void
  showError: (title: string, message: string) => void
  /** Shows an error whose message explains the thrown `error`. */
  showFailure: (title: string, error: unknown) => void
  /** Shows an error with a button that opens the app's system settings. */
  showPermissionError: (title: string, message: string) => void
}

export function useToasts(): Toasts {
  const { haptics, openSystemSettings } = useServices()

  function showSuccess(title: string, newBadges: Badge[] = []): void {
    haptics.playSuccess()
    if (newBadges.length === 0) {
      showToast({ kind: "success", title })
      return
    }
    showToast({
      kind: "success",
      title: newBadges.length === 1 ? "Badge earned" : `${newBadges.length} badges earned`,
      message: newBadges.map((badge) => badge.title).join(", "),
      images: newBadges.map((badge) => getBadgeImage(badge.id)),
    })
  }

  function showError(title: string, message: string): void {
    haptics.playError()
    showToast({ kind: "error", title, message })
  }

  function showFailure(title: string, error: unknown): void {
    const message =
      error instanceof StorageFullError
        ? "Your phone is out of space. Free some up, then try again."
        : "Something went wrong. Please try again."
    showError(title, message)
  }

  function showPermissionError(title: string, message: string): void {
    haptics.playError()
    const action = { label: "Open Settings", onPress: () => void openSystemSettings() }
    showToast({ kind: "error", title, message, action })
  }

  return { showSuccess, showError, showFailure, showPermissionError }
}
