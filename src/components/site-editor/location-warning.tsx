import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"

import { Banner } from "@/components/ui/banner"
import type { Coordinates } from "@/domain/distance"
import { DUPLICATE_RADIUS_METERS, findPossibleDuplicate } from "@/domain/duplicate-site"
import { isWithinUsBounds } from "@/domain/us-bounds"
import { useSites } from "@/hooks/use-sites"

interface LocationWarningProps {
  coordinates: Coordinates
  editedSiteId: string | undefined
}

/** Points out a pin that is probably a mistake. It never blocks saving. */
export function LocationWarning({
  coordinates,
  editedSiteId,
}: LocationWarningProps): ReactElement | null {
  const duplicate = findPossibleDuplicate(useSites(), coordinates, editedSiteId)
  if (!duplicate && isWithinUsBounds(coordinates)) {
    return null
  }
  const cause = duplicate
    ? `This pin is within ${DUPLICATE_RADIUS_METERS} meters of ${duplicate.name}.`
    : "This pin is outside the United States."
  return <Banner icon={TriangleAlert} message={`${cause} You can still save it.`} />
}
