export interface Shape {
  /** SVG path data. */
  path: string
  fill: string
}

/** A symmetrical drawing. Its right half is the mirror image of `leftShapes`. */
export interface Ornament {
  width: number
  height: number
  leftShapes: Shape[]
}

export function createPath(path: string, fill = "none"): Shape {
  return { path, fill }
}

export function createRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill?: string,
): Shape {
  return createPath(`M${x} ${y} h${width} v${height} h${-width} z`, fill)
}

export function createCircle(
  centerX: number,
  centerY: number,
  radius: number,
  fill?: string,
): Shape {
  const arc = `a${radius} ${radius} 0 0 0`
  const diameter = 2 * radius
  return createPath(
    `M${centerX - radius} ${centerY} ${arc} ${diameter} 0 ${arc} ${-diameter} 0 z`,
    fill,
  )
}
