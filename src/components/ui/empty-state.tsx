import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { STATE_IMAGES } from "@/assets/images/states"
import { Image } from "@/components/ui/image"
import { Text } from "@/components/ui/text"

interface EmptyStateProps {
  drawing: keyof typeof STATE_IMAGES
  title: string
  message: string
  /** The buttons for the next action. */
  children?: ReactNode
}

/** An empty, error or result state. Put it in a scroll view or a list, as it can overflow. */
export function EmptyState({ drawing, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-6 py-8">
      <Image source={STATE_IMAGES[drawing]} className="size-32" />
      <Text role="heading" variant="heading" className="mt-4 text-center">
        {title}
      </Text>
      <Text className="mt-1 max-w-80 text-center text-muted-foreground">{message}</Text>
      <View className="mt-5 max-w-full gap-2">{children}</View>
    </View>
  )
}
