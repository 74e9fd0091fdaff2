import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactElement } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message"

import { CheckMark } from "@/components/ui/check-mark"
import { Icon } from "@/components/ui/icon"
import { Image } from "@/components/ui/image"
import { Text } from "@/components/ui/text"
import { TextButton } from "@/components/ui/text-button"
import type { ToastContent } from "@/lib/toast"

const TOP_MARGIN = 8
const MAX_IMAGE_COUNT = 3

function ToastGraphic({ kind, images }: ToastContent): ReactElement {
  if (images) {
    return (
      <View className="flex-row pl-5">
        {images.slice(0, MAX_IMAGE_COUNT).map((image, index) => (
          // oxlint-disable-next-line react/no-array-index-key -- The images have no identity or state.
          <Image key={index} source={image} className="-ml-5 size-14" />
        ))}
      </View>
    )
  }
  return kind === "error" ? (
    <Icon glyph={CircleAlert} color="destructive" size={24} />
  ) : (
    <CheckMark />
  )
}

function ToastCard({ props: content, isVisible }: ToastConfigParams<ToastContent>): ReactElement {
  // A dismissed toast stays mounted above the screen, where a screen reader would still find it.
  return (
    <View aria-hidden={!isVisible} className="max-w-full px-4">
      <View className="flex-row items-center gap-3 rounded-2xl border border-border bg-elevated px-4 py-3 shadow-lg dark:bg-muted">
        <ToastGraphic {...content} />
        <View className="shrink">
          <View accessible role="alert">
            <Text className="font-semibold">{content.title}</Text>
            {content.message !== undefined && <Text variant="secondary">{content.message}</Text>}
          </View>
          {content.action && (
            // Not cancelable, or the toast's swipe gesture would steal a slightly moving tap.
            <TextButton
              cancelable={false}
              className="-mt-2 -mb-3"
              disabled={!isVisible}
              {...content.action}
            />
          )}
        </View>
      </View>
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = { app: (params) => <ToastCard {...params} /> }

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_MARGIN} />
}
