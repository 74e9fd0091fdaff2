import { useRef, useState } from "react"

import { useToasts } from "@/hooks/use-toasts"

interface AsyncAction {
  isRunning: boolean
  /** Does nothing while an earlier action is running. A rejection shows `failureTitle`. */
  runAction: (failureTitle: string, action: () => Promise<unknown>) => void
}

/** Runs a screen's actions one at a time, so that a double tap acts once. */
export function useAsyncAction(): AsyncAction {
  const { showFailure } = useToasts()
  const [isRunning, setIsRunning] = useState(false)
  // A second tap can arrive before the state update has rendered.
  const isRunningRef = useRef(false)

  function runAction(failureTitle: string, action: () => Promise<unknown>): void {
    if (isRunningRef.current) {
      return
    }
    isRunningRef.current = true
    setIsRunning(true)
    void action()
      .catch((error: unknown) => showFailure(failureTitle, error))
      .finally(() => {
        isRunningRef.current = false
        setIsRunning(false)
      })
  }

  return { isRunning, runAction }
}
