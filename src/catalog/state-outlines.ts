import type { MultiPolygon, Polygon } from "geojson"

import outlines from "@/assets/data/us-states.json"
import type { StateCode } from "@/domain/us-states"

interface StateOutline {
  stateCode: StateCode
  /** In [longitude, latitude], wound clockwise as d3-geo expects. */
  geometry: Polygon | MultiPolygon
}

export const STATE_OUTLINES = outlines as StateOutline[]
