import { useNavigation } from "@react-navigation/native"
import Share from "lucide-react-native/icons/share"
import { Fragment, type ReactElement } from "react"
import { Pressable, View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { SectionHeader } from "@/components/ui/section-header"
import { Separator } from "@/components/ui/separator"
import { Text } from "@/components/ui/text"
import { PhotoImage } from "@/components/visits/photo-image"
import { RatingStars } from "@/components/visits/rating-stars"
import { formatLongDate } from "@/domain/calendar-date"
import { formatCount } from "@/domain/text"
import type { Visit } from "@/domain/visit"
import { useSiteVisits } from "@/hooks/use-visits"

function SiteVisitRow({ visit }: { visit: Visit }): ReactElement {
  const navigation = useNavigation()
  const date = formatLongDate(visit.visitDate)
  const [coverPhoto] = visit.photos

  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="button"
        aria-label={`Visit on ${date}, ${formatCount(visit.rating, "star")}`}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4 active:opacity-60"
        onPress={() => navigation.navigate("VisitDetail", { visitId: visit.id })}
      >
        {coverPhoto && <PhotoImage photo={coverPhoto} className="size-16 rounded-lg bg-muted" />}
        <View className="flex-1 gap-1">
          <Text variant="label">{date}</Text>
          <RatingStars rating={visit.rating} />
          {visit.notes.trim() !== "" && (
            <Text variant="secondary" numberOfLines={1}>
              {visit.notes.trim()}
            </Text>
          )}
        </View>
      </Pressable>
      <IconButton
        label={`Create card for ${date}`}
        icon={Share}
        variant="subtle"
        onPress={() => navigation.navigate("VisitCard", { visitId: visit.id })}
      />
    </View>
  )
}

export function SiteVisits({ siteId }: { siteId: string }): ReactElement {
  const visits = useSiteVisits(siteId)

  return (
    <View>
      <SectionHeader
        title="Your visits"
        detail={visits.length > 0 ? formatCount(visits.length, "visit") : undefined}
        className="px-4"
      />
      {visits.length === 0 && (
        <Text className="mt-1 px-4 text-muted-foreground">None yet. Past trips count too.</Text>
      )}
      {visits.map((visit, index) => (
        <Fragment key={visit.id}>
          {index > 0 && <Separator />}
          <SiteVisitRow visit={visit} />
        </Fragment>
      ))}
    </View>
  )
}
