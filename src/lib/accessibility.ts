import { AccessibilityInfo } from "react-native"

export function announceMessage(message: string): void {
  // Queued, so that two errors, or a toast and a screen change, do not cut each other off.
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
}

/** Builds an accessibility label from the parts that apply. */
export function joinLabelParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(", ")
}
