import { deleteCustomSite, upsertCustomSite } from "@/db/custom-site-repository"
import type { Badge } from "@/domain/badges"
import { findById, upsertById } from "@/domain/collections"
import type { CustomSiteFields } from "@/domain/custom-site-form"
import type { CustomSite } from "@/domain/site"
import { discardPhotos } from "@/files/photo-files"
import type { ActionContext } from "@/stores/user-data/action-context"
import { createRecordMetadata } from "@/stores/user-data/record-metadata"

export interface CustomSiteActions {
  /** Creates a site, or updates the one with `siteId`. */
  saveCustomSite: (
    fields: CustomSiteFields,
    siteId?: string,
  ) => Promise<{ site: CustomSite; newBadges: Badge[] }>
  /** Also deletes the site's visits, photos, drafts, bookmark and trip stops. */
  deleteCustomSite: (siteId: string) => Promise<{ newBadges: Badge[] }>
}

export function createCustomSiteActions({
  services,
  getData,
  commitChange,
}: ActionContext): CustomSiteActions {
  return {
    saveCustomSite: async (fields, siteId) => {
      const savedSite = findById(getData().customSites, siteId)
      const site: CustomSite = {
        ...fields,
        ...createRecordMetadata(services, savedSite),
        typicalFeatureIds: savedSite?.typicalFeatureIds ?? [],
        isCustom: true,
      }
      const newBadges = await commitChange(async (connection, { customSites }) => {
        await upsertCustomSite(connection, site)
        return { customSites: upsertById(customSites, site) }
      })
      return { site, newBadges }
    },

    deleteCustomSite: async (siteId) => {
      const photos = [...getData().visits, ...getData().drafts]
        .filter((record) => record.siteId === siteId)
        .flatMap((record) => record.photos)
      const newBadges = await commitChange(async (connection, data) => {
        await deleteCustomSite(connection, siteId)
        return {
          customSites: data.customSites.filter((site) => site.id !== siteId),
          visits: data.visits.filter((visit) => visit.siteId !== siteId),
          drafts: data.drafts.filter((draft) => draft.siteId !== siteId),
          bookmarks: data.bookmarks.filter((bookmark) => bookmark.siteId !== siteId),
          trips: data.trips.map((trip) => ({
            ...trip,
            siteIds: trip.siteIds.filter((stopId) => stopId !== siteId),
          })),
        }
      })
      discardPhotos(services.fileSystem, photos)
      return { newBadges }
    },
  }
}
