import type { ReactElement, ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"

import { STATE_IMAGES } from "@/assets/images/states"
import { Image } from "@/components/ui/image"
import { Text } from "@/components/ui/text"
import { mergeClasses } from "@/lib/class-names"

/** On a shorter screen the drawing shrinks, which keeps the next action in view. */
const MIN_REGULAR_HEIGHT = 640

interface EmptyStateProps {
  drawing: keyof typeof STATE_IMAGES
  title: string
  message: string
  /** The buttons for the next action. */
  children?: ReactNode
  className?: string
}

/** An empty, error or result state. Put it in a scroll view or a list, as it can overflow. */
export function EmptyState({
  drawing,
  title,
  message,
  children,
  className,
}: EmptyStateProps): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT
  return (
    <View
      className={mergeClasses(
        "grow items-center justify-center px-6 py-8",
        isCompact && "py-2",
        className,
      )}
    >
      <Image source={STATE_IMAGES[drawing]} className={isCompact ? "size-20" : "size-32"} />
      <Text role="heading" variant="heading" className="mt-4 text-center">
        {title}
      </Text>
      <Text className="mt-1 max-w-80 text-center text-muted-foreground">{message}</Text>
      <View className="mt-5 max-w-full gap-2">{children}</View>
    </View>
  )
}
