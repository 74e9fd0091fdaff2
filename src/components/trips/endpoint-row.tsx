import type { ReactElement } from "react"
import { View } from "react-native"

import { EndpointDot } from "@/components/trips/route-markers"
import { TimelineRow } from "@/components/trips/timeline-row"
import { Text } from "@/components/ui/text"
import type { TripEndpoint } from "@/domain/trip"

interface EndpointRowProps {
  endpoint: TripEndpoint
  position: "first" | "last"
}

export function EndpointRow({ endpoint, position }: EndpointRowProps): ReactElement {
  return (
    <TimelineRow marker={<EndpointDot />} position={position}>
      <View accessible className="py-1">
        <Text variant="caption">{position === "first" ? "Start" : "End"}</Text>
        <Text variant="label">{endpoint.name}</Text>
      </View>
    </TimelineRow>
  )
}
