import type { Meta } from "@storybook/react-native-web-vite"
import type { ReactElement } from "react"
import { View } from "react-native"

import { PinGraphic } from "@/components/map/pin-graphic"
import { Text } from "@/components/ui/text"
import { DROPPED_PIN_APPEARANCE } from "@/domain/map-pin"
import { SITE_STYLES } from "@/domain/site"

export default { title: "Pins" } satisfies Meta

const VARIANTS = [
  { label: "Not visited", isFilled: false, isCustom: false, isActive: false },
  { label: "Visited", isFilled: true, isCustom: false, isActive: false },
  { label: "Custom", isFilled: false, isCustom: true, isActive: false },
  { label: "Custom, visited", isFilled: true, isCustom: true, isActive: false },
  { label: "Selected", isFilled: true, isCustom: false, isActive: true },
]

export function Sites(): ReactElement {
  return (
    <View className="gap-4">
      {VARIANTS.map(({ label, isActive, ...appearance }) => (
        <View key={label} className="flex-row items-center gap-4">
          {SITE_STYLES.map((style) => (
            <PinGraphic key={style} appearance={{ style, ...appearance }} isActive={isActive} />
          ))}
          <Text variant="secondary">{label}</Text>
        </View>
      ))}
    </View>
  )
}

export function Dropped(): ReactElement {
  return <PinGraphic appearance={DROPPED_PIN_APPEARANCE} isActive />
}
