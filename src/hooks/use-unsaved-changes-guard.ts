import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native"
import { useEffect, useState } from "react"

export interface UnsavedChangesGuard {
  /** Whether the user tried to leave and has not yet answered. */
  isConfirming: boolean
  /** True during the exit transition, in which the screen still receives taps. */
  isLeaving: boolean
  cancelLeaving: () => void
  /** Leaves without asking: by `action`, else as the user tried to, else by going back. */
  leaveScreen: (action?: NavigationAction) => void
}

/** Blocks every way of leaving the current screen while it has changes. */
export function useUnsavedChangesGuard(hasChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  const [allowedAction, setAllowedAction] = useState<NavigationAction | null>(null)
  const isBlocking = hasChanges && allowedAction === null

  // The question lapses with the changes, so that the next edit does not ask it again.
  if (!hasChanges && blockedAction) {
    setBlockedAction(null)
  }

  usePreventRemove(isBlocking, ({ data }) => setBlockedAction(data.action))

  useEffect(() => navigation.setOptions({ gestureEnabled: !isBlocking }), [navigation, isBlocking])

  // An effect, so that the action is dispatched after usePreventRemove has been lifted.
  useEffect(() => {
    if (allowedAction) {
      navigation.dispatch(allowedAction)
    }
  }, [navigation, allowedAction])

  return {
    isConfirming: isBlocking && blockedAction !== null,
    isLeaving: allowedAction !== null,
    cancelLeaving: () => setBlockedAction(null),
    leaveScreen: (action) => setAllowedAction(action ?? blockedAction ?? StackActions.pop()),
  }
}
