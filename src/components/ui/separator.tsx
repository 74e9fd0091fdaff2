import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

/** A hairline between full-width rows, inset by the gutter. */
export function Separator(): ReactElement {
  return <View className="mx-4 bg-border" style={{ height: StyleSheet.hairlineWidth }} />
}
