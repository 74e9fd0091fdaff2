import type { Site } from "@/domain/site"

const COORDINATE_DECIMALS = 6

export function getDirectionsUrl(site: Site, platform: string): string {
  const coordinates = `${roundCoordinate(site.latitude)},${roundCoordinate(site.longitude)}`
  if (platform === "ios") {
    return `maps:?daddr=${coordinates}`
  }
  // Parentheses delimit the label, and encodeURIComponent does not escape them.
  const label = encodeURIComponent(site.name.replace(/[()]/g, ""))
  return `geo:0,0?q=${coordinates}(${label})`
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS))
}
