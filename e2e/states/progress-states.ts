import type { ScreenState } from "./screen-state"

export const PROGRESS_STATES: ScreenState[] = []
