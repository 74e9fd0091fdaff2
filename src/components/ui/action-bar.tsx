import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

/** Pins a screen's main buttons above the home indicator. Give each button the `grow` class. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View className="flex-row flex-wrap gap-2 px-4 py-3">{children}</View>
    </View>
  )
}
