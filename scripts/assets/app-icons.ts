import path from "node:path"

import { resetImageDirectory } from "./image-directory"
import { listSvgIds, rasterizeSvg } from "./svg"

const ICON_SIZE_PIXELS = 1024

/** Renders the icons and splash marks that app.config.ts refers to. */
export async function renderAppIcons(): Promise<void> {
  const outputDirectory = await resetImageDirectory("app")
  for (const id of await listSvgIds("app")) {
    await rasterizeSvg("app", id, ICON_SIZE_PIXELS).png({ palette: true }).toFile(path.join(outputDirectory, `${id}.png`))
  }
}
