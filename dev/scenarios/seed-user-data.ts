import { Asset } from "expo-asset"

import { BADGES } from "@/catalog/badges"
import { getSiteImage } from "@/catalog/images"
import { BUILT_IN_SITES, getAllSites } from "@/catalog/sites"
import { STYLES } from "@/catalog/styles"
import { prepareDatabase } from "@/db/database"
import { runTransaction } from "@/db/transaction"
import { upsertUserData } from "@/db/user-data-repository"
import { type EarnedBadge, findNewBadges } from "@/domain/badges"
import { findById } from "@/domain/collections"
import { getProgress } from "@/domain/progress"
import type { Site } from "@/domain/site"
import type { UserData } from "@/domain/user-data"
import { sortNewestFirst, type Visit } from "@/domain/visit"
import { getPhotoPath } from "@/files/photo-files"
import type { FileSystem } from "@/services/file-system"
import type { Services } from "@/services/services"

/** Fractions of an illustration, as [left, top, width, height]. */
const PHOTO_CROPS = [
  [0.1, 0.15, 0.8, 0.8],
  [0.3, 0.25, 0.4, 0.7], // Portrait
  [0.45, 0.35, 0.5, 0.5],
  [0, 0.4, 1, 0.35], // Panorama
] as const

/** Returns the badges that logging `visits` in date order would have earned. */
function replayBadges(sites: Site[], visits: Visit[]): EarnedBadge[] {
  const orderedVisits = sortNewestFirst(visits).reverse()
  const earnedBadges: EarnedBadge[] = []
  for (const [index, visit] of orderedVisits.entries()) {
    const progress = getProgress(sites, orderedVisits.slice(0, index + 1))
    const newBadges = findNewBadges(BADGES, progress, earnedBadges)
    earnedBadges.push(...newBadges.map(({ id }) => ({ badgeId: id, earnedAt: visit.createdAt })))
  }
  return earnedBadges
}

async function renderCrops(image: number): Promise<Uint8Array[]> {
  const bitmap = await createImageBitmap(await (await fetch(Asset.fromModule(image).uri)).blob())
  return Promise.all(
    PHOTO_CROPS.map(async ([left, top, width, height]) => {
      const canvas = new OffscreenCanvas(width * bitmap.width, height * bitmap.height)
      canvas.getContext("2d")?.drawImage(bitmap, -left * bitmap.width, -top * bitmap.height)
      const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.7 })
      return new Uint8Array(await blob.arrayBuffer())
    }),
  )
}

/** A custom site has no illustration, so it takes the cover of its style. */
function getIllustration(site: Site): number {
  const coverSite = findById(BUILT_IN_SITES, STYLES[site.style].coverSiteId)
  return getSiteImage(site.isCustom && coverSite ? coverSite : site)
}

/** Crops of a site's illustration stand in for the user's photos. */
async function writePhotos(fileSystem: FileSystem, sites: Site[], visits: Visit[]): Promise<void> {
  const cropsByImage = new Map<number, Uint8Array[]>()
  for (const site of sites) {
    const image = getIllustration(site)
    const photos = visits
      .filter(({ siteId }) => siteId === site.id)
      .flatMap((visit) => visit.photos)
    for (const [index, photo] of photos.entries()) {
      const crops = cropsByImage.get(image) ?? (await renderCrops(image))
      cropsByImage.set(image, crops)
      const writer = fileSystem.openWriter(getPhotoPath(photo))
      writer.write(crops[index % crops.length] ?? new Uint8Array())
      writer.close()
    }
  }
}

export async function seedUserData(services: Services, data: Partial<UserData>): Promise<Services> {
  const { customSites = [], visits = [] } = data
  const sites = getAllSites(customSites)
  const connection = await services.openDatabase()
  await prepareDatabase(connection)
  await runTransaction(connection, () =>
    upsertUserData(connection, { ...data, earnedBadges: replayBadges(sites, visits) }),
  )
  await writePhotos(services.fileSystem, sites, visits)
  return services
}
