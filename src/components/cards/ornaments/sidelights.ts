import { CARD_COLORS } from "@/components/cards/card-colors"
import { FRAME_HEIGHT, FRAME_WIDTH } from "@/components/cards/card-units"
import {
  createCircle,
  createPath,
  createRectangle,
  type Ornament,
  type Shape,
} from "@/components/cards/ornaments/shapes"
import type { SiteStyle } from "@/domain/site"

export const SIDELIGHT_WIDTH = 96
export const SILL_HEIGHT = 80

const SILL_Y = FRAME_HEIGHT - SILL_HEIGHT
const { cream, wheat, yellow, gold, amber, brown, red, lightGreen, green, lightBlue, blue } =
  CARD_COLORS

function createChevrons(y: number, fills: string[]): Shape[] {
  return fills.map((fill, index) =>
    createPath(`M0 ${y + index * 30} l48 36 l48 -36 v30 l-48 36 l-48 -36 z`, fill),
  )
}

const PRAIRIE_SHAPES = [
  createRectangle(36, 400, 24, SILL_Y - 400, wheat),
  ...createChevrons(84, [gold, cream, green, cream, gold, amber, cream, green, cream, gold, red]),
  createPath("M48 0 V450 M0 620 h96 M0 668 h96"),
  createPath("M48 26 l26 28 l-26 28 l-26 -28 z", red),
  createRectangle(24, 620, 48, 48, red),
  createRectangle(36, 716, 24, 24, green),
  createRectangle(36, 764, 24, 24, gold),
  ...createChevrons(990, [green, cream, gold]),
]

/** Two boards, whose cutouts mirror each other across the joint. */
function createBoardPair(y: number): Shape[] {
  return [
    createRectangle(0, y, 96, 116, brown),
    createPath(`M14 ${y + 14} h56 l-30 40 v26 h-26 z`, cream),
    createPath(`M82 ${y + 26} v76 h-28 v-40 z`, blue),
    createRectangle(0, y + 116, 96, 116, brown),
    createPath(`M14 ${y + 218} h56 l-30 -40 v-26 h-26 z`, yellow),
    createPath(`M82 ${y + 206} v-76 h-28 v40 z`, lightBlue),
  ]
}

const USONIAN_SHAPES = [
  ...createBoardPair(0),
  ...createBoardPair(232),
  createRectangle(0, 464, 96, 28, red),
  ...[492, 598, 704, 810].flatMap((y) => [
    createRectangle(0, y, 32, 106),
    createPath(`M32 ${y} h64 l-64 64 z`, lightBlue),
  ]),
  createRectangle(0, 916, 96, 26, red),
  ...createBoardPair(942),
]

const ORGANIC_SHAPES = [
  createPath(`M48 0 V${SILL_Y} M0 72 h96 M0 420 h96 M0 880 h96`),
  createCircle(48, 72, 48, gold),
  createCircle(48, 72, 24, red),
  createPath("M0 140 a64 64 0 0 1 0 128 z", green),
  createPath("M0 172 a32 32 0 0 1 0 64 z", lightGreen),
  createPath("M96 236 a64 64 0 0 0 0 128 z", blue),
  createPath("M96 268 a32 32 0 0 0 0 64 z", lightBlue),
  createCircle(48, 420, 32, yellow),
  createCircle(48, 504, 22, lightGreen),
  createCircle(48, 568, 13, red),
  createCircle(48, 812, 13, gold),
  createCircle(48, 880, 26, lightBlue),
  createCircle(48, 1000, 18, red),
  createPath(`M0 ${SILL_Y} v-96 a96 96 0 0 1 96 96 z`, green),
  createPath(`M0 ${SILL_Y} v-64 a64 64 0 0 1 64 64 z`, lightGreen),
  createPath(`M0 ${SILL_Y} v-32 a32 32 0 0 1 32 32 z`, gold),
]

function createSidelights(shapes: Shape[], cornerFill: string): Ornament {
  const sillShapes = [
    createPath(`M0 ${SILL_Y} H${FRAME_WIDTH / 2}`),
    createRectangle(0, SILL_Y, 96, SILL_HEIGHT, cornerFill),
    createRectangle(96, SILL_Y, 80, SILL_HEIGHT),
    createRectangle(96, SILL_Y + 40, 40, 40, gold),
    createRectangle(136, SILL_Y, 40, 40, red),
  ]
  return {
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    leftShapes: [...shapes, ...sillShapes, createRectangle(0, 0, SIDELIGHT_WIDTH, SILL_Y)],
  }
}

/** The leaded panels on both sides of the Art glass layout, and the sill that joins them. */
export const SIDELIGHTS: Record<SiteStyle, Ornament> = {
  prairie: createSidelights(PRAIRIE_SHAPES, green),
  usonian: createSidelights(USONIAN_SHAPES, blue),
  organic: createSidelights(ORGANIC_SHAPES, lightBlue),
}
