import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics"

import type { Haptics } from "@/services/haptics"

function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => {
    // Every haptic accompanies visible feedback, so a device without a vibrator loses nothing.
  })
}

export const haptics: Haptics = {
  playSelection: () => ignoreFailure(selectionAsync()),
  playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  playError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
}
