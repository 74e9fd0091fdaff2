import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics"
import { Platform } from "react-native"

import type { Haptics } from "@/services/haptics"

function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => {
    // Android 10 and older reject Confirm and Reject. Every haptic accompanies visible feedback.
  })
}

const iosHaptics: Haptics = {
  playSelection: () => ignoreFailure(selectionAsync()),
  playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  playError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
}

// On Android the functions above run the vibrator directly, and need the VIBRATE permission.
const androidHaptics: Haptics = {
  playSelection: () => ignoreFailure(performAndroidHapticsAsync(AndroidHaptics.Context_Click)),
  playSuccess: () => ignoreFailure(performAndroidHapticsAsync(AndroidHaptics.Confirm)),
  playError: () => ignoreFailure(performAndroidHapticsAsync(AndroidHaptics.Reject)),
}

export const haptics: Haptics = Platform.OS === "android" ? androidHaptics : iosHaptics
