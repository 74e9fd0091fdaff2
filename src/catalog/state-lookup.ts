import { geoContains } from "d3-geo"

import { STATE_OUTLINES } from "@/catalog/state-outlines"
import type { Coordinates } from "@/domain/distance"
import type { StateCode } from "@/domain/us-states"

/** The outlines are simplified, so the result can be wrong within a few miles of a border. */
export function findStateCode({ latitude, longitude }: Coordinates): StateCode | null {
  const outline = STATE_OUTLINES.find(({ geometry }) =>
    geoContains(geometry, [longitude, latitude]),
  )
  return outline?.stateCode ?? null
}
