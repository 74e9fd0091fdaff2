import badges from "@/assets/data/badges.json"
import type { Badge } from "@/domain/badges"

export const BADGES = badges as Badge[]
