import { readFile, writeFile } from "node:fs/promises"

import { feature } from "topojson-client"
import { filter, filterAttachedWeight, presimplify, simplify } from "topojson-simplify"
import type { GeometryCollection, Topology } from "topojson-specification"

import { STATE_CODES, STATE_NAMES } from "@/domain/us-states"

const OUTPUT_PATH = "assets/data/us-states.json"
/** Both areas are in square degrees. */
const MIN_TRIANGLE_AREA = 0.004
const MIN_ISLAND_AREA = 0.03
const COORDINATE_DECIMALS = 2

type StatesTopology = Topology<{ states: GeometryCollection<{ name: string }> }>

function roundCoordinates(_key: string, value: unknown): unknown {
  return typeof value === "number" ? Number(value.toFixed(COORDINATE_DECIMALS)) : value
}

/** Writes the 50 states and DC as simplified GeoJSON geometries. */
export async function writeStateOutlines(): Promise<void> {
  const atlas: StatesTopology = JSON.parse(await readFile(require.resolve("us-atlas/states-10m.json"), "utf8"))
  const simplified = simplify(presimplify(atlas), MIN_TRIANGLE_AREA)
  const topology = filter(simplified, filterAttachedWeight(simplified, MIN_ISLAND_AREA)) as StatesTopology
  const { features } = feature(topology, topology.objects.states)

  const outlines = STATE_CODES.map((stateCode) => ({
    stateCode,
    geometry: features.find(({ properties }) => properties.name === STATE_NAMES[stateCode])?.geometry,
  }))
  await writeFile(OUTPUT_PATH, `${JSON.stringify(outlines, roundCoordinates)}\n`)
}
