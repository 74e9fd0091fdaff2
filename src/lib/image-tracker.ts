import { awaitWithTimeout } from "@/domain/timeout"

const DISPLAY_TIMEOUT_MS = 10_000

type DisplayResult = "displayed" | "failed"
type ImageStatus = DisplayResult | "loading"

/** Tracks the images inside a view, because a capture does not wait for them. */
export interface ImageTracker {
  setStatus: (imageId: string, status: ImageStatus) => void
  removeImage: (imageId: string) => void
  /** Returns "failed" if any image fails or the timeout elapses. For one caller at a time. */
  waitForImages: () => Promise<DisplayResult>
}

export function createImageTracker(): ImageTracker {
  const statusesById = new Map<string, ImageStatus>()
  let resolveWait: ((result: DisplayResult) => void) | undefined

  function resolveIfSettled(): void {
    const statuses = [...statusesById.values()]
    if (statuses.includes("failed")) {
      resolveWait?.("failed")
    } else if (!statuses.includes("loading")) {
      resolveWait?.("displayed")
    }
  }

  return {
    setStatus: (imageId, status) => {
      statusesById.set(imageId, status)
      resolveIfSettled()
    },

    // Does not end a wait, since the image's replacement has yet to register.
    removeImage: (imageId) => {
      statusesById.delete(imageId)
    },

    waitForImages: () => {
      const result = new Promise<DisplayResult>((resolve) => {
        resolveWait = resolve
      })
      resolveIfSettled()
      return awaitWithTimeout(result, DISPLAY_TIMEOUT_MS).catch(() => "failed")
    },
  }
}
