import type { ScreenState } from "./screen-state"

export const MAP_STATES: ScreenState[] = []
