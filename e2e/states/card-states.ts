import type { ScreenState } from "./screen-state"

export const CARD_STATES: ScreenState[] = []
