import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Text } from "@/components/ui/text"

interface ScreenProps {
  title: string
  subtitle?: string
  /** One icon button each. */
  leading?: ReactNode
  trailing?: ReactNode
  children: ReactNode
}

/** A screen with a centered header below the status bar. */
export function Screen({
  title,
  subtitle,
  leading,
  trailing,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center px-1">
        <View className="w-12">{leading}</View>
        <View className="flex-1 px-1 py-1">
          <Text role="heading" variant="heading" numberOfLines={1} className="text-center">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" numberOfLines={1} className="-mt-1 text-center">
              {subtitle}
            </Text>
          )}
        </View>
        <View className="w-12">{trailing}</View>
      </View>
      {children}
    </View>
  )
}
