import { CARD_STATES } from "./card-states"
import { MAP_STATES } from "./map-states"
import { PROGRESS_STATES } from "./progress-states"
import { SETTINGS_STATES } from "./settings-states"
import { SITE_STATES } from "./site-states"
import { TRIP_STATES } from "./trip-states"
import { VISIT_STATES } from "./visit-states"

export const SCREEN_STATES = [
  ...SITE_STATES,
  ...VISIT_STATES,
  ...MAP_STATES,
  ...PROGRESS_STATES,
  ...CARD_STATES,
  ...TRIP_STATES,
  ...SETTINGS_STATES,
]
