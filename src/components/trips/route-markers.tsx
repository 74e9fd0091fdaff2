import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { MapText } from "@/components/trips/map-text"
import { type Box, MARKER_HEIGHT } from "@/domain/marker-layout"
import { mergeClasses } from "@/lib/class-names"

export const ENDPOINT_DOT_SIZE = { width: 16, height: 16 }

export function EndpointDot(): ReactElement {
  return (
    <View
      className="rounded-full border-2 border-background bg-primary"
      style={ENDPOINT_DOT_SIZE}
    />
  )
}

/** A stop's number. Like a visited site's pin, it is filled once the stop is done. */
export function StopBadge({ text, isDone }: { text: string; isDone: boolean }): ReactElement {
  return (
    <View
      className={mergeClasses(
        "justify-center rounded-full border-2 border-accent",
        isDone ? "bg-accent" : "bg-background",
      )}
      style={{ height: MARKER_HEIGHT, minWidth: MARKER_HEIGHT }}
    >
      <MapText className={isDone ? "text-primary-foreground" : "text-foreground"}>{text}</MapText>
    </View>
  )
}

/** Positions `children` over a map. */
export function MapOverlay({ box, children }: { box: Box; children: ReactNode }): ReactElement {
  const { x, y, width, height } = box
  return (
    <View className="absolute" style={{ left: x - width / 2, top: y - height / 2, width, height }}>
      {children}
    </View>
  )
}
