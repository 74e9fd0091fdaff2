import type { Page } from "@playwright/test"

/** One state of one screen. The screenshot capture and the accessibility tests visit every state. */
export interface ScreenState {
  name: string
  /** Comma-separated names from dev/scenarios. */
  scenario: string
  open: (page: Page) => Promise<unknown>
}
