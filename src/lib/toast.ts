import Toast from "react-native-toast-message"

import { announceMessage } from "@/lib/accessibility"

const SHORT_DURATION_MS = 2500
const LONG_DURATION_MS = 6000

export interface ToastContent {
  kind: "success" | "error"
  title: string
  message?: string
  /** Bundled images to show in place of the icon. */
  images?: number[]
  action?: { label: string; onPress: () => void }
}

export function showToast(content: ToastContent): void {
  const { title, message } = content
  Toast.show({
    type: "app",
    props: content,
    visibilityTime: message ? LONG_DURATION_MS : SHORT_DURATION_MS,
  })
  announceMessage(message ? `${title}. ${message}` : title)
}
