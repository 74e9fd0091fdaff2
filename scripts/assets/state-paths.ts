import { readFile, writeFile } from "node:fs/promises"

import { geoAlbersUsa, geoPath } from "d3-geo"
import type { Geometry } from "geojson"

const OUTLINES_PATH = "assets/data/us-states.json"
const OUTPUT_PATH = "assets/data/us-state-paths.json"
/** Large enough for whole-number coordinates to look smooth at the width of a phone. */
const VIEW_BOX = { width: 1000, height: 640 }

/** Projects the output of `writeStateOutlines` to SVG paths, with Alaska and Hawaii as insets. */
export async function writeStatePaths(): Promise<void> {
  const outlines: { stateCode: string; geometry: Geometry }[] = JSON.parse(await readFile(OUTLINES_PATH, "utf8"))
  // The western Aleutians are too small to see, and fitting them would push the map off center.
  const geometries = outlines.filter(({ stateCode }) => stateCode !== "AK").map(({ geometry }) => geometry)
  const projection = geoAlbersUsa().fitSize([VIEW_BOX.width, VIEW_BOX.height], { type: "GeometryCollection", geometries })
  const getPathData = geoPath(projection).digits(0)

  const states = outlines.map(({ stateCode, geometry }) => ({ stateCode, pathData: getPathData(geometry) }))
  await writeFile(OUTPUT_PATH, `${JSON.stringify({ ...VIEW_BOX, states })}\n`)
}
