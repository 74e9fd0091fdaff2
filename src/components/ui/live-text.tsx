import type { ReactElement } from "react"
import { View } from "react-native"

import { Text, type TextProps } from "@/components/ui/text"

/** Text whose changes TalkBack announces. React Native ignores `aria-live` on Text itself. */
export function LiveText(props: TextProps): ReactElement {
  return (
    <View accessible aria-live="polite">
      <Text {...props} />
    </View>
  )
}
