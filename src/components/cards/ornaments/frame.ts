import { FRAME_HEIGHT, FRAME_INSET } from "@/components/cards/card-units"
import {
  createPath,
  createRectangle,
  type Ornament,
  type Shape,
} from "@/components/cards/ornaments/shapes"
import { CARD_SIZE } from "@/domain/card"

const CORNER_SIZE = 16

function createCorner(y: number, color: string): Shape {
  return createRectangle(FRAME_INSET - CORNER_SIZE, y, CORNER_SIZE, CORNER_SIZE, color)
}

/** A line around the card's content, with a square outside each corner. */
export function createFrame(color: string): Ornament {
  const centerX = CARD_SIZE.width / 2
  return {
    ...CARD_SIZE,
    leftShapes: [
      createPath(`M${centerX} ${FRAME_INSET} H${FRAME_INSET} v${FRAME_HEIGHT} H${centerX}`),
      createCorner(FRAME_INSET - CORNER_SIZE, color),
      createCorner(FRAME_INSET + FRAME_HEIGHT, color),
    ],
  }
}
