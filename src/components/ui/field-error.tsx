import CircleAlert from "lucide-react-native/icons/circle-alert"
import { type ReactElement, useEffect } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { announceMessage } from "@/lib/accessibility"

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (message !== undefined) {
      announceMessage(message)
    }
  }, [message])

  if (message === undefined) {
    return null
  }
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5">
      <Icon glyph={CircleAlert} color="destructive" size={16} />
      <Text className="shrink text-sm text-destructive">{message}</Text>
    </View>
  )
}
