import Bookmark from "lucide-react-native/icons/bookmark"
import Navigation from "lucide-react-native/icons/navigation"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"

import { getSiteImage } from "@/catalog/images"
import { DeletedRecordView } from "@/components/app/deleted-record-view"
import { FeatureChips } from "@/components/learn/feature-chips"
import { AccessCard } from "@/components/sites/access-card"
import { CustomSiteMenu } from "@/components/sites/custom-site-menu"
import { SiteOverview } from "@/components/sites/site-overview"
import { Button } from "@/components/ui/button"
import { HeroScreen } from "@/components/ui/hero-screen"
import { SiteVisits } from "@/components/visits/site-visits"
import { useBookmark } from "@/hooks/use-bookmark"
import { useExternalLinks } from "@/hooks/use-external-links"
import { useSite } from "@/hooks/use-sites"
import type { RootScreenProps } from "@/navigation/routes"

export function SiteDetailScreen({
  navigation,
  route,
}: RootScreenProps<"SiteDetail">): ReactElement {
  const { siteId } = route.params
  const site = useSite(siteId)
  const { isBookmarked, toggleBookmark } = useBookmark(siteId)
  const { openDirections } = useExternalLinks()

  if (!site) {
    return <DeletedRecordView recordName="site" />
  }
  return (
    <HeroScreen
      title={site.name}
      image={getSiteImage(site)}
      headerAction={{
        role: "checkbox",
        "aria-checked": isBookmarked,
        label: "Want to visit",
        icon: Bookmark,
        isFilled: isBookmarked,
        onPress: toggleBookmark,
      }}
      footer={
        <>
          <Button
            label="Directions"
            icon={Navigation}
            variant="secondary"
            className="grow"
            onPress={() => openDirections(site)}
          />
          <Button
            label="Log visit"
            icon={Plus}
            className="grow"
            onPress={() => navigation.navigate("VisitEditor", { siteId })}
          />
        </>
      }
    >
      <SiteOverview site={site} />
      {!site.isCustom && <AccessCard site={site} />}
      <FeatureChips title="What to look for" featureIds={site.typicalFeatureIds} />
      <SiteVisits siteId={siteId} />
      {site.isCustom && <CustomSiteMenu site={site} />}
    </HeroScreen>
  )
}
