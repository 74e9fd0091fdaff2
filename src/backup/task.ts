/** A React Native timer costs about a frame, so a shorter slice would spend much of its time idle. */
const TIME_SLICE_MS = 80

export class CanceledError extends Error {
  override name = "CanceledError"
}

/** Lets a long loop share the JavaScript thread, so that progress draws and Cancel answers. */
export interface Task {
  shouldYield: () => boolean
  /** Reports progress from 0 to 1 and lets events run. Rejects with CanceledError once aborted. */
  yieldControl: (fraction: number) => Promise<void>
}

export function createTask(signal: AbortSignal, onProgress?: (fraction: number) => void): Task {
  let sliceStartMs = performance.now()

  return {
    shouldYield: () => signal.aborted || performance.now() - sliceStartMs >= TIME_SLICE_MS,

    yieldControl: async (fraction) => {
      if (!signal.aborted) {
        onProgress?.(fraction)
        await new Promise((resolve) => setTimeout(resolve, 0))
      }
      if (signal.aborted) {
        throw new CanceledError(`The task was aborted at fraction=${fraction}`)
      }
      sliceStartMs = performance.now()
    },
  }
}
