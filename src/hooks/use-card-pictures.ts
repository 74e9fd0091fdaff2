import { useState } from "react"

import { ORNAMENT_IMAGES } from "@/assets/images/ornaments"
import { getSiteImage } from "@/catalog/images"
import { findById } from "@/domain/collections"
import type { Site } from "@/domain/site"
import type { Visit } from "@/domain/visit"
import { getPhotoPath } from "@/files/photo-files"
import { useServices } from "@/hooks/use-services"

export interface CardPicture {
  id: string
  label: string
  /** A file's URI, or a bundled image. */
  source: string | number
}

interface CardPictures {
  pictures: CardPicture[]
  selectedPicture: CardPicture
  failedPhotoCount: number
  selectPicture: (pictureId: string) => void
  /** Removes a photo that failed to load from `pictures`. */
  reportFailure: (pictureId: string) => void
}

/** The pictures that a visit card can show. The default is the cover photo, or else the ornament. */
export function useCardPictures(visit: Visit, site: Site): CardPictures {
  const { fileSystem } = useServices()
  const [selectedId, setSelectedId] = useState<string>()
  const [failedIds, setFailedIds] = useState<string[]>([])

  const photos = visit.photos
    .map((photo, index) => ({
      id: photo.fileUri,
      label: `Photo ${index + 1}`,
      source: fileSystem.getUri(getPhotoPath(photo)),
    }))
    .filter((photo) => !failedIds.includes(photo.id))
  const ornament = { id: "ornament", label: "Ornament", source: ORNAMENT_IMAGES[site.style] }
  const illustration = { id: "illustration", label: "Illustration", source: getSiteImage(site) }
  const pictures = site.isCustom ? [...photos, ornament] : [...photos, ornament, illustration]

  return {
    pictures,
    selectedPicture: findById(pictures, selectedId) ?? photos[0] ?? ornament,
    failedPhotoCount: visit.photos.length - photos.length,
    selectPicture: setSelectedId,
    reportFailure: (pictureId) => setFailedIds((ids) => [...ids, pictureId]),
  }
}
