import type { ReactElement } from "react"

import { CityResults } from "@/components/site-editor/city-results"
import { CoordinateResult } from "@/components/site-editor/coordinate-result"
import { parseCoordinates } from "@/domain/coordinate-text"
import type { PickedLocation } from "@/domain/custom-site-form"

interface LocationResultsProps {
  query: string
  onSelect: (location: PickedLocation) => void
}

export function LocationResults({ query, onSelect }: LocationResultsProps): ReactElement {
  const parsedCoordinates = parseCoordinates(query)
  return parsedCoordinates ? (
    <CoordinateResult
      result={parsedCoordinates}
      onSelect={(coordinates) => onSelect({ coordinates })}
    />
  ) : (
    <CityResults query={query} onSelect={onSelect} />
  )
}
