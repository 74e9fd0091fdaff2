import { renderAppIcons } from "./assets/app-icons"
import { renderContactSheet } from "./assets/contact-sheet"
import { renderIllustrations } from "./assets/illustrations"
import { writeStateOutlines } from "./assets/state-outlines"

async function generateAssets(): Promise<void> {
  await renderIllustrations()
  await renderAppIcons()
  await renderContactSheet()
  await writeStateOutlines()
}

void generateAssets()
