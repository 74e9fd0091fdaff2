import { useNavigation } from "@react-navigation/native"
import Images from "lucide-react-native/icons/images"
import { memo, type ReactElement } from "react"
import { Pressable, View } from "react-native"

import { getSiteImage } from "@/catalog/images"
import { Icon } from "@/components/ui/icon"
import { Image } from "@/components/ui/image"
import { Text } from "@/components/ui/text"
import { PhotoImage } from "@/components/visits/photo-image"
import { RatingStars } from "@/components/visits/rating-stars"
import { formatLongDate, formatShortDate } from "@/domain/calendar-date"
import type { JournalEntry } from "@/domain/journal"
import { getNotesExcerpt } from "@/domain/notes-excerpt"
import { formatCount } from "@/domain/text"
import { joinLabelParts } from "@/lib/accessibility"

function VisitCover({ visit, site }: JournalEntry): ReactElement {
  const [coverPhoto] = visit.photos

  return (
    <View className="size-20 overflow-hidden rounded-lg bg-muted">
      {coverPhoto ? (
        <PhotoImage photo={coverPhoto} className="size-full" />
      ) : (
        <Image source={getSiteImage(site)} recyclingKey={site.id} className="size-full" />
      )}
      {visit.photos.length > 1 && (
        <View className="absolute right-1 bottom-1 flex-row items-center gap-1 rounded-full bg-scrim px-1.5 py-0.5">
          <Icon glyph={Images} color="scrim-foreground" size={12} />
          <Text className="text-xs font-medium text-scrim-foreground">{visit.photos.length}</Text>
        </View>
      )}
    </View>
  )
}

/** A row that opens Visit detail. Memoized, because React Compiler does not cache list items. */
export const JournalRow = memo(function JournalRow({ visit, site }: JournalEntry): ReactElement {
  const navigation = useNavigation()
  const excerpt = getNotesExcerpt(visit.notes)

  return (
    <Pressable
      role="button"
      aria-label={joinLabelParts(
        site.name,
        formatLongDate(visit.visitDate),
        formatCount(visit.rating, "star"),
        visit.photos.length > 0 && formatCount(visit.photos.length, "photo"),
        excerpt,
      )}
      accessibilityHint="Opens the visit"
      className="flex-row items-center gap-3.5 px-4 py-2.5 active:bg-card"
      onPress={() => navigation.navigate("VisitDetail", { visitId: visit.id })}
    >
      <VisitCover visit={visit} site={site} />
      <View className="flex-1 gap-0.5">
        <Text variant="title" numberOfLines={3}>
          {site.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <RatingStars rating={visit.rating} />
          <Text variant="secondary">{formatShortDate(visit.visitDate)}</Text>
        </View>
        {excerpt !== "" && (
          <Text numberOfLines={2} className="text-sm">
            {excerpt}
          </Text>
        )}
      </View>
    </Pressable>
  )
})
