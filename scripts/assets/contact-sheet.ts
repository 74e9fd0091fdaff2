import { mkdir } from "node:fs/promises"

import sharp from "sharp"

import { BUILT_IN_SITES } from "@/catalog/sites"
import { SITE_STYLES } from "@/domain/site"

import { rasterizeSvg } from "./svg"

const OUTPUT_DIRECTORY = "docs/images"
const TILE_WIDTH_PIXELS = 240
const COLUMN_COUNT = 8
const GAP_PIXELS = 6

/** Renders every site onto one sheet for the docs, grouped by style. */
export async function renderContactSheet(): Promise<void> {
  const sites = SITE_STYLES.flatMap((style) => BUILT_IN_SITES.filter((site) => site.style === style))
  const tiles = await Promise.all(sites.map((site) => rasterizeSvg("sites", site.id, TILE_WIDTH_PIXELS).png().toBuffer()))
  await mkdir(OUTPUT_DIRECTORY, { recursive: true })
  await sharp(tiles, { join: { across: COLUMN_COUNT, shim: GAP_PIXELS, background: "#ffffff" } })
    .webp({ quality: 85 })
    .toFile(`${OUTPUT_DIRECTORY}/sites.webp`)
}
