import type { ReactElement } from "react"
import { View } from "react-native"

import { getStyleImage } from "@/catalog/style-images"
import { FindSiteButton } from "@/components/progress/find-site-button"
import { Image } from "@/components/ui/image"
import { Text } from "@/components/ui/text"

/** Invites a user without visits to log the first one. */
export function FirstVisitCard(): ReactElement {
  return (
    <View className="mx-4 my-2 items-center rounded-xl bg-card px-4 pt-5 pb-4">
      <View className="flex-row items-end">
        <View className="-mr-5 -rotate-8">
          <Image source={getStyleImage("prairie")} className="h-18 w-22 rounded-lg" />
        </View>
        <View className="z-10 rounded-xl bg-card p-1">
          <Image source={getStyleImage("organic")} className="h-22 w-28 rounded-lg" />
        </View>
        <View className="-ml-5 rotate-8">
          <Image source={getStyleImage("usonian")} className="h-18 w-22 rounded-lg" />
        </View>
      </View>
      <Text role="heading" variant="heading" className="mt-4 text-center">
        Start your collection
      </Text>
      <Text variant="secondary" className="max-w-72 text-center">
        Each building turns to color when you log a visit to it. Past trips count too.
      </Text>
      <FindSiteButton className="mt-4 self-stretch" />
    </View>
  )
}
