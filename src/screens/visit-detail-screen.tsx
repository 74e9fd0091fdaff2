import Pencil from "lucide-react-native/icons/pencil"
import Share from "lucide-react-native/icons/share"
import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { getSiteImage } from "@/catalog/images"
import { DeletedRecordView } from "@/components/app/deleted-record-view"
import { FeatureChips } from "@/components/learn/feature-chips"
import { SiteRow } from "@/components/sites/site-row"
import { ActionBar } from "@/components/ui/action-bar"
import { BackButton } from "@/components/ui/back-button"
import { Button } from "@/components/ui/button"
import { Image } from "@/components/ui/image"
import { Screen } from "@/components/ui/screen"
import { SectionHeader } from "@/components/ui/section-header"
import { Text } from "@/components/ui/text"
import { DeleteVisitButton } from "@/components/visits/delete-visit-button"
import { RatingStars } from "@/components/visits/rating-stars"
import { VisitPhotoGrid } from "@/components/visits/visit-photo-grid"
import { formatLongDate } from "@/domain/calendar-date"
import { useVisitWithSite } from "@/hooks/use-visits"
import type { RootScreenProps } from "@/navigation/routes"

export function VisitDetailScreen({
  navigation,
  route,
}: RootScreenProps<"VisitDetail">): ReactElement {
  const { visitId } = route.params
  const visitWithSite = useVisitWithSite(visitId)

  if (!visitWithSite) {
    return <DeletedRecordView recordName="visit" />
  }
  const { visit, site } = visitWithSite
  return (
    <Screen
      title="Your visit"
      subtitle={site.name}
      leading={<BackButton />}
      trailing={<DeleteVisitButton visit={visit} />}
    >
      <ScrollView contentContainerClassName="gap-6 pt-2 pb-4">
        {visit.photos.length > 0 ? (
          <VisitPhotoGrid visit={visit} />
        ) : (
          <View className="px-4">
            <Image source={getSiteImage(site)} className="aspect-4/3 w-full rounded-lg" />
          </View>
        )}
        <View className="gap-1 px-4">
          <Text role="heading" variant="display" className="text-3xl">
            {formatLongDate(visit.visitDate)}
          </Text>
          <RatingStars rating={visit.rating} size={20} />
          {visit.notes.trim() !== "" && (
            <Text selectable variant="reading" className="mt-3">
              {visit.notes.trim()}
            </Text>
          )}
        </View>
        <FeatureChips title="What you saw" featureIds={visit.featureIds} />
        <View>
          <SectionHeader title="Where you were" className="px-4" />
          <SiteRow site={site} />
        </View>
      </ScrollView>
      <ActionBar>
        <Button
          label="Edit"
          icon={Pencil}
          variant="secondary"
          className="grow"
          onPress={() => navigation.navigate("VisitEditor", { siteId: site.id, visitId })}
        />
        <Button
          label="Create card"
          icon={Share}
          className="grow"
          onPress={() => navigation.navigate("VisitCard", { visitId })}
        />
      </ActionBar>
    </Screen>
  )
}
