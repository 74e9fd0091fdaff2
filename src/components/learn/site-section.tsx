import type { ReactElement } from "react"
import { View } from "react-native"

import { PagedRows } from "@/components/learn/paged-rows"
import { SiteRow } from "@/components/sites/site-row"
import { SectionHeader } from "@/components/ui/section-header"
import type { Site } from "@/domain/site"
import { sortByName } from "@/domain/site-order"
import { formatCount } from "@/domain/text"
import { useBookmarkedSiteIds, useVisitedSiteIds } from "@/hooks/use-sites"

/** The sites of a style or feature page, by name. */
export function SiteSection({ title, sites }: { title: string; sites: Site[] }): ReactElement {
  const visitedSiteIds = useVisitedSiteIds()
  const bookmarkedSiteIds = useBookmarkedSiteIds()

  return (
    <View>
      <SectionHeader title={title} detail={formatCount(sites.length, "site")} className="px-4" />
      <PagedRows
        items={sortByName(sites)}
        getKey={(site) => site.id}
        renderRow={(site) => (
          <SiteRow
            site={site}
            isVisited={visitedSiteIds.has(site.id)}
            isBookmarked={bookmarkedSiteIds.has(site.id)}
          />
        )}
      />
    </View>
  )
}
