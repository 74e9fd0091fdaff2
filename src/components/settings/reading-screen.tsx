import type { ReactElement, ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { BackButton } from "@/components/ui/back-button"
import { Screen } from "@/components/ui/screen"

interface ReadingScreenProps {
  title: string
  children: ReactNode
}

/** A scrolling screen with no action bar, whose end stays clear of the home indicator. */
export function ReadingScreen({ title, children }: ReadingScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <Screen title={title} leading={<BackButton />}>
      <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View className="gap-6 pt-2 pb-6">{children}</View>
      </ScrollView>
    </Screen>
  )
}
