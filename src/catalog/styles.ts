import styles from "@/assets/data/styles.json"
import type { SiteStyle } from "@/domain/site"

export interface StyleInfo {
  id: SiteStyle
  title: string
  summary: string
  period: string
  /** Markdown. */
  body: string
  coverSiteId: string
}

export const STYLES = Object.fromEntries(styles.map((style) => [style.id, style])) as Record<
  SiteStyle,
  StyleInfo
>
