import statePaths from "@/assets/data/us-state-paths.json"
import type { StateCode } from "@/domain/us-states"

interface StatePaths {
  width: number
  height: number
  states: { stateCode: StateCode; pathData: string }[]
}

/**
 * The whole country as SVG paths, with Alaska and Hawaii as insets. It is projected at build time,
 * because that takes about 150 ms without a JIT.
 */
export const STATE_PATHS = statePaths as StatePaths
