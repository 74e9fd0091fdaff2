import { useEffect, useState } from "react"

/**
 * Returns `value` one commit later, so that a control updates before the slow list that it drives.
 * `value` must keep its identity between renders in which it has not changed.
 *
 * Use this in place of useDeferredValue for a FlashList. FlashList stores its data while it
 * renders, so after React discards a deferred render it passes undefined items to `renderItem`.
 */
export function usePostCommitValue<Value>(value: Value): Value {
  const [committedValue, setCommittedValue] = useState(value)
  // oxlint-disable-next-line react/set-state-in-effect -- The second render is the purpose.
  useEffect(() => setCommittedValue(value), [value])
  return committedValue
}
