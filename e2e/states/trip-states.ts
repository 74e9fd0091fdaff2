import type { ScreenState } from "./screen-state"

export const TRIP_STATES: ScreenState[] = []
