import path from "node:path"

import { resetImageDirectory, writeImageModule } from "./image-directory"
import { listSvgIds, rasterizeSvg } from "./svg"

const WEBP_OPTIONS = { quality: 74, smartSubsample: true }

interface ImageSet {
  sourceName: string
  outputName: string
  constantName: string
  widthPixels: number
  isGray?: boolean
}

const IMAGE_SETS: ImageSet[] = [
  { sourceName: "sites", outputName: "sites", constantName: "SITE_IMAGES", widthPixels: 1080 },
  { sourceName: "sites", outputName: "sites-gray", constantName: "GRAY_SITE_IMAGES", widthPixels: 360, isGray: true },
  { sourceName: "ornaments", outputName: "ornaments", constantName: "ORNAMENT_IMAGES", widthPixels: 1080 },
  { sourceName: "ornaments", outputName: "ornaments-gray", constantName: "GRAY_ORNAMENT_IMAGES", widthPixels: 360, isGray: true },
  { sourceName: "features", outputName: "features", constantName: "FEATURE_IMAGES", widthPixels: 1080 },
  { sourceName: "badges", outputName: "badges", constantName: "BADGE_IMAGES", widthPixels: 420 },
  { sourceName: "badges", outputName: "badges-locked", constantName: "LOCKED_BADGE_IMAGES", widthPixels: 320, isGray: true },
  { sourceName: "states", outputName: "states", constantName: "STATE_IMAGES", widthPixels: 384 },
]

async function renderImageSet({ sourceName, outputName, constantName, widthPixels, isGray = false }: ImageSet): Promise<void> {
  const outputDirectory = await resetImageDirectory(outputName)
  const ids = await listSvgIds(sourceName)
  await Promise.all(
    ids.map((id) => rasterizeSvg(sourceName, id, widthPixels).grayscale(isGray).webp(WEBP_OPTIONS).toFile(path.join(outputDirectory, `${id}.webp`))),
  )
  await writeImageModule(outputDirectory, constantName, ids, "webp")
}

export async function renderIllustrations(): Promise<void> {
  await Promise.all(IMAGE_SETS.map(renderImageSet))
}
