import { type Ref, useImperativeHandle } from "react"
import { View, type ViewProps } from "react-native"

export const animateToRegion = jest.fn()

export default function MapView({ ref, ...props }: ViewProps & { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ animateToRegion }))
  return <View testID="native-map" {...props} />
}

export function Marker(props: ViewProps & { identifier: string }) {
  return <View testID={`marker-${props.identifier}`} {...props} />
}
