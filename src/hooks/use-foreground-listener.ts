import { useEffect, useEffectEvent } from "react"
import { AppState } from "react-native"

/** Calls `listener` when `isEnabled` becomes true, and then on each return to the foreground. */
export function useForegroundListener(isEnabled: boolean, listener: () => void): void {
  const notifyListener = useEffectEvent(listener)

  useEffect(() => {
    if (!isEnabled) {
      return undefined
    }
    notifyListener()
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        notifyListener()
      }
    })
    return () => subscription.remove()
  }, [isEnabled])
}
