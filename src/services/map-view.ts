import type { Coordinates } from "@/domain/distance"
import type { MapPin } from "@/domain/map-pin"
import type { MapRegion } from "@/domain/map-region"

/** A north-up map that fills its parent. Its provider draws legal labels along the bottom edge. */
export interface MapViewProps {
  /** The map opens here, and moves here whenever this is a new object. */
  targetRegion: MapRegion
  pins?: MapPin[]
  /** Drawn larger, above `pins`. */
  activePin?: MapPin
  /** Pass it only while location permission is granted. */
  userPosition?: Coordinates | null
  /** The height, in points, of the controls that cover the map's top edge. */
  topInset?: number
  /** `degreesPerPoint` is the map's current scale, in degrees of longitude. */
  onPinPress?: (pinId: string, degreesPerPoint: number) => void
  onMapPress?: (coordinates: Coordinates) => void
  /** Makes `activePin` draggable. */
  onPinDragEnd?: (coordinates: Coordinates) => void
}
