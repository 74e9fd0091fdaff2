import { FEATURES } from "@/catalog/features"
import { getSeenFeatureIds } from "@/domain/feature-usage"
import { useUserData } from "@/hooks/use-stores"

/** Returns the features checked on any visit, in catalog order. */
export function useSeenFeatureIds(): string[] {
  const seenFeatureIds = getSeenFeatureIds(useUserData((state) => state.visits))
  return FEATURES.map((feature) => feature.id).filter((featureId) => seenFeatureIds.has(featureId))
}
