import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

/** Floats controls over the bottom of a map, clear of Apple's and Google's legal labels. */
export function MapControls({ children }: { children: ReactNode }): ReactElement {
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 bottom-9">
      {children}
    </View>
  )
}
