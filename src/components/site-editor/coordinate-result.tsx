import CircleAlert from "lucide-react-native/icons/circle-alert"
import MapPin from "lucide-react-native/icons/map-pin"
import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import { Banner } from "@/components/ui/banner"
import { ListItem } from "@/components/ui/list-item"
import {
  type CoordinateError,
  formatCoordinates,
  type ParsedCoordinates,
} from "@/domain/coordinate-text"
import type { Coordinates } from "@/domain/distance"

const EXAMPLE = "41.7898,\u00a0−87.5960"

const ERROR_MESSAGES: Record<CoordinateError, string> = {
  incomplete: `Add the longitude after the latitude, as in ${EXAMPLE}.`,
  malformed: `Those numbers aren’t a latitude and a longitude. Write them as in ${EXAMPLE}.`,
  "link-without-coordinates":
    "That link has no coordinates in it. Open it in your maps app, touch and hold the spot, and copy the coordinates from there.",
  swapped:
    "The latitude and longitude look swapped. As written, they’re outside the United States.",
  "missing-minus":
    "The longitude seems to be missing its minus sign or W. As written, it’s outside the United States.",
  "outside-us": "Those coordinates are outside the United States. Check each number and its sign.",
}

interface CoordinateResultProps {
  result: ParsedCoordinates
  onSelect: (coordinates: Coordinates) => void
}

export function CoordinateResult({ result, onSelect }: CoordinateResultProps): ReactElement {
  const isValid = result.status === "valid"
  const coordinates = isValid ? result.coordinates : result.suggestion
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {!isValid && (
        <Banner
          icon={CircleAlert}
          message={ERROR_MESSAGES[result.error]}
          className="mx-4 mb-2 border border-border"
        />
      )}
      {coordinates && (
        <ListItem
          icon={MapPin}
          title={isValid ? "Use these coordinates" : "Use the corrected coordinates"}
          description={formatCoordinates(coordinates)}
          onPress={() => onSelect(coordinates)}
        />
      )}
    </ScrollView>
  )
}
