import { useScrollToTop } from "@react-navigation/native"
import { type ReactElement, useRef } from "react"
import { ScrollView, View } from "react-native"

import { FeatureList } from "@/components/learn/feature-list"
import { StyleCards } from "@/components/learn/style-cards"
import { Screen } from "@/components/ui/screen"
import { SectionHeader } from "@/components/ui/section-header"

export function LearnScreen(): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null)

  useScrollToTop(scrollViewRef)

  return (
    <Screen title="Learn">
      <ScrollView ref={scrollViewRef} contentContainerClassName="gap-6 py-2">
        <View className="gap-2">
          <SectionHeader title="Three styles" className="px-4" />
          <StyleCards />
        </View>
        <FeatureList />
      </ScrollView>
    </Screen>
  )
}
