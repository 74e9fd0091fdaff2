import type { ReactElement } from "react"
import { View } from "react-native"
import { G, Path, Svg } from "react-native-svg"

import { STATE_PATHS } from "@/catalog/state-paths"
import { formatStateNames } from "@/domain/progress"
import type { StateCode } from "@/domain/us-states"
import { useThemeColor } from "@/lib/theme"

/** In view box units. */
const BORDER_WIDTH = 3

/** Fills the width of its parent. */
export function VisitedStatesMap({ stateCodes }: { stateCodes: Set<StateCode> }): ReactElement {
  const visitedColor = useThemeColor("accent")
  const unvisitedColor = useThemeColor("border")
  const borderColor = useThemeColor("background")
  const { width, height, states } = STATE_PATHS

  return (
    <View
      accessible
      role="img"
      aria-label={`Map of visited states: ${formatStateNames(stateCodes) || "none yet"}`}
      className="w-full"
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <G stroke={borderColor} strokeWidth={BORDER_WIDTH} strokeLinejoin="round">
          {states.map(({ stateCode, pathData }) => (
            <Path
              key={stateCode}
              d={pathData}
              fill={stateCodes.has(stateCode) ? visitedColor : unvisitedColor}
            />
          ))}
        </G>
      </Svg>
    </View>
  )
}
