import { renderAppIcons } from "./assets/app-icons"
import { renderContactSheet } from "./assets/contact-sheet"
import { renderIllustrations } from "./assets/illustrations"
import { renderPins } from "./assets/pins"
import { writeStateOutlines } from "./assets/state-outlines"
import { writeStatePaths } from "./assets/state-paths"

async function generateAssets(): Promise<void> {
  await renderIllustrations()
  await renderAppIcons()
  await renderPins()
  await renderContactSheet()
  await writeStateOutlines()
  await writeStatePaths()
}

void generateAssets()
