import { readFile } from "node:fs/promises"
import path from "node:path"

import sharp from "sharp"

import {
  getPinDrawing,
  getPinImageId,
  getPinSize,
  PIN_STROKE_WIDTH,
  PIN_VIEW_BOX,
} from "@/components/map/pin-geometry"
import { DROPPED_PIN_APPEARANCE, type PinAppearance } from "@/domain/map-pin"
import { SITE_STYLES } from "@/domain/site"

import { resetImageDirectory, writeImageModule } from "./image-directory"

const PIXEL_RATIOS = [1, 2, 3]
const PNG_OPTIONS = { colors: 16, dither: 0, compressionLevel: 9 }
const BOOLEANS = [false, true]

const SITE_APPEARANCES = SITE_STYLES.flatMap((style) =>
  BOOLEANS.flatMap((isCustom) => BOOLEANS.map((isFilled) => ({ style, isCustom, isFilled }))),
)

const VARIANTS = [
  ...SITE_APPEARANCES.flatMap((appearance) => BOOLEANS.map((isActive) => ({ appearance, isActive }))),
  { appearance: DROPPED_PIN_APPEARANCE, isActive: true },
]

async function readThemeColors(isDark: boolean): Promise<Record<string, string>> {
  const [lightCss = "", darkCss = ""] = (await readFile("global.css", "utf8")).split("@variant dark")
  const declarations = [...(isDark ? darkCss : lightCss).matchAll(/--color-([a-z-]+): (#\w+)/g)]
  return Object.fromEntries(declarations.map(([, token, color]) => [token, color]))
}

function createPinSvg(appearance: PinAppearance, colors: Record<string, string>): Buffer {
  const { outlinePath, symbolPath, bodyColor, detailColor } = getPinDrawing(appearance)
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${PIN_VIEW_BOX}">
    <path d="${outlinePath}" fill="${colors[bodyColor]}" stroke="${colors[detailColor]}"
      stroke-width="${PIN_STROKE_WIDTH}" stroke-linejoin="round"/>
    <path d="${symbolPath}" fill="${colors[detailColor]}"/>
  </svg>`)
}

async function writePinImages(svg: Buffer, widthPoints: number, basePath: string): Promise<void> {
  for (const pixelRatio of PIXEL_RATIOS) {
    const suffix = pixelRatio === 1 ? "" : `@${pixelRatio}x`
    await sharp(svg).resize(widthPoints * pixelRatio).png(PNG_OPTIONS).toFile(`${basePath}${suffix}.png`)
  }
}

/** Renders the map's pins for Android, whose markers take an image. */
export async function renderPins(): Promise<void> {
  const outputDirectory = await resetImageDirectory("pins")
  const ids: string[] = []
  for (const isDark of BOOLEANS) {
    const colors = await readThemeColors(isDark)
    for (const { appearance, isActive } of VARIANTS) {
      const id = getPinImageId(appearance, { isActive, isDark })
      const svg = createPinSvg(appearance, colors)
      await writePinImages(svg, getPinSize(isActive).width, path.join(outputDirectory, id))
      ids.push(id)
    }
  }
  await writeImageModule(outputDirectory, "PIN_IMAGES", ids, "png")
}
