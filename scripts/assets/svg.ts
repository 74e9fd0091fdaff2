import { readdir } from "node:fs/promises"
import path from "node:path"

import sharp, { type Sharp } from "sharp"

const SOURCE_DIRECTORY = "assets/illustrations"

export async function listSvgIds(directoryName: string): Promise<string[]> {
  const fileNames = await readdir(path.join(SOURCE_DIRECTORY, directoryName))
  return fileNames
    .filter((fileName) => fileName.endsWith(".svg"))
    .map((fileName) => path.basename(fileName, ".svg"))
    .sort()
}

/** sharp rasterizes an SVG at the size of its resize step, so the result is not upscaled. */
export function rasterizeSvg(directoryName: string, id: string, widthPixels: number): Sharp {
  return sharp(path.join(SOURCE_DIRECTORY, directoryName, `${id}.svg`)).resize(widthPixels)
}
