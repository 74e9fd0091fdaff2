import { CARD_COLORS } from "@/components/cards/card-colors"
import { FRAME_WIDTH } from "@/components/cards/card-units"
import {
  createCircle,
  createPath,
  createRectangle,
  type Ornament,
  type Shape,
} from "@/components/cards/ornaments/shapes"
import type { SiteStyle } from "@/domain/site"

const FRIEZE_HEIGHT = 84
const CENTER_X = FRAME_WIDTH / 2
const { cream, gold, amber, red, lightGreen, green, lightBlue, blue } = CARD_COLORS

const PRAIRIE_SHAPES = [
  ...[16, 124, 232, 340].flatMap((x) =>
    [gold, cream, green, amber].map((fill, index) =>
      createPath(`M${x + index * 27} 42 l22 -26 h17 l-22 26 l22 26 h-17 z`, fill),
    ),
  ),
  createPath(`M${CENTER_X + 1} 16 h-23 l-22 26 l22 26 h23 z`, red),
  createRectangle(CENTER_X - 9, 33, 18, 18, cream),
]

/** One board, with two mirrored pairs of cutouts. */
function createBoard(x: number): Shape[] {
  return [
    createPath(`M${x + 14} 16 h58 l-22 20 h-18 v20 h-18 z`, cream),
    createPath(`M${x + 150} 16 h-58 l22 20 h18 v20 h18 z`, cream),
    createPath(`M${x + 78} 24 v44 h-48 z`, lightBlue),
    createPath(`M${x + 86} 24 v44 h48 z`, gold),
    createRectangle(x + 162, 0, 4, FRIEZE_HEIGHT, gold),
  ]
}

const USONIAN_SHAPES = [0, 164, 328].flatMap(createBoard)

/** A ring, then two split circles around a small one. */
function createCircleGroup(x: number): Shape[] {
  return [
    createCircle(x + 26, 42, 26, gold),
    createCircle(x + 26, 42, 12, red),
    createPath(`M${x + 62} 42 a26 26 0 0 1 52 0 z`, cream),
    createPath(`M${x + 62} 42 a26 26 0 0 0 52 0 z`, blue),
    createCircle(x + 138, 42, 13, lightGreen),
    createPath(`M${x + 162} 42 a26 26 0 0 1 52 0 z`, green),
    createPath(`M${x + 162} 42 a26 26 0 0 0 52 0 z`, cream),
  ]
}

const ORGANIC_SHAPES = [
  ...[18, 242].flatMap(createCircleGroup),
  createCircle(CENTER_X, 42, 26, red),
  createCircle(CENTER_X, 42, 12, cream),
]

function createFrieze(shapes: Shape[]): Ornament {
  const borders = [0, FRIEZE_HEIGHT - 4].map((y) => createRectangle(0, y, FRAME_WIDTH, 4, gold))
  return { width: FRAME_WIDTH, height: FRIEZE_HEIGHT, leftShapes: [...shapes, ...borders] }
}

/** The band below the picture of the Poster layout. */
export const FRIEZES: Record<SiteStyle, Ornament> = {
  prairie: createFrieze(PRAIRIE_SHAPES),
  usonian: createFrieze(USONIAN_SHAPES),
  organic: createFrieze(ORGANIC_SHAPES),
}
