import type { Page } from "@playwright/test"

/** Tailwind's font sizes in rem. */
const BODY_SIZES = { xs: 0.75, sm: 0.875, base: 1, lg: 1.125, xl: 1.25 }
const TITLE_SIZES = { "2xl": 1.5, "3xl": 1.875, "4xl": 2.25, "5xl": 3, "6xl": 3.75 }
/** The maxFontSizeMultiplier that components/ui/text.tsx gives large titles. */
const MAX_TITLE_SCALE = 1.5

async function scaleSizes(page: Page, sizes: Record<string, number>, scale: number) {
  const declarations = Object.entries(sizes).map(
    ([name, size]) => `--text-${name}: ${size * scale}rem;`,
  )
  await page.addStyleTag({ content: `:root { ${declarations.join(" ")} }` })
}

/** react-native-web fixes fontScale at 1, so this scales the size variables instead. */
export async function setTextScale(page: Page, textScale: number) {
  await scaleSizes(page, BODY_SIZES, textScale)
  await scaleSizes(page, TITLE_SIZES, Math.min(textScale, MAX_TITLE_SCALE))
}

export async function setSafeAreaInsets(page: Page, insets: { top: number; bottom: number }) {
  const session = await page.context().newCDPSession(page)
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets })
}

const ANIMATION_DURATION_MS = 700

/** Springs and toasts are driven from JavaScript, so the browser cannot report their end. */
export async function waitForAnimations(page: Page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS)
}
