import features from "@/assets/data/features.json"
import { indexById } from "@/domain/collections"
import type { SiteStyle } from "@/domain/site"

export interface Feature {
  id: string
  title: string
  summary: string
  /** Markdown. */
  body: string
  styles: SiteStyle[]
}

export const FEATURES = features as Feature[]

const FEATURES_BY_ID = indexById(FEATURES)

export function getFeature(featureId: string): Feature {
  const feature = FEATURES_BY_ID.get(featureId)
  if (!feature) {
    throw new Error(`featureId=${featureId} is not in the catalog`)
  }
  return feature
}
