import { PixelRatio } from "react-native"

import { CARD_SIZE } from "@/domain/card"

// Every dimension of a card is written in pixels of the final image.

export const STROKE_WIDTH = 4
export const FRAME_INSET = 48
export const FRAME_WIDTH = CARD_SIZE.width - 2 * FRAME_INSET
export const FRAME_HEIGHT = CARD_SIZE.height - 2 * FRAME_INSET

/** Android captures a view at its layout size, so one image pixel must be one screen pixel. */
export function toPoints(pixels: number): number {
  return pixels / PixelRatio.get()
}
