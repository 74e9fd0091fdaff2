import type { ReactElement } from "react"
import { View } from "react-native"

import { STATE_IMAGES } from "@/assets/images/states"
import { Image } from "@/components/ui/image"
import { Text } from "@/components/ui/text"

/** Says why backups matter, at the top of Settings. */
export function JournalNotice(): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-4 px-4">
      <Image source={STATE_IMAGES.backup} className="size-20" />
      <View className="flex-1 gap-0.5">
        <Text variant="title">Your journal lives here</Text>
        <Text variant="secondary">
          No account, no cloud. A backup carries it to your next phone.
        </Text>
      </View>
    </View>
  )
}
