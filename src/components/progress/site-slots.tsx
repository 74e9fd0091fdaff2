import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { getSiteImage } from "@/catalog/images"
import { Image } from "@/components/ui/image"
import { SectionHeader } from "@/components/ui/section-header"
import { Text } from "@/components/ui/text"
import { getSitesByFirstVisit } from "@/domain/journal"
import type { Site } from "@/domain/site"
import { useJournalEntries } from "@/hooks/use-journal"

function FilledSlot({ site }: { site: Site }): ReactElement {
  const navigation = useNavigation()
  return (
    <Pressable
      role="button"
      aria-label={site.name}
      accessibilityHint="Opens the site"
      className="active:opacity-60"
      onPress={() => navigation.navigate("SiteDetail", { siteId: site.id })}
    >
      <Image source={getSiteImage(site)} className="aspect-square w-full rounded-lg" />
    </Pressable>
  )
}

function EmptySlot({ slotNumber }: { slotNumber: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="aspect-square w-full items-center justify-center rounded-lg bg-card"
    >
      <Text variant="secondary">{slotNumber}</Text>
    </View>
  )
}

/** The first `slotCount` sites that the user visited, with a numbered blank for each missing one. */
export function SiteSlots({ slotCount }: { slotCount: number }): ReactElement {
  const sites = getSitesByFirstVisit(useJournalEntries())
  const slots = Array.from({ length: slotCount }, (_, index) => ({
    slotNumber: index + 1,
    site: sites[index],
  }))

  return (
    <View className="gap-1">
      <SectionHeader title={slotCount === 1 ? "Your first site" : "Your sites"} className="px-4" />
      <View className="flex-row flex-wrap px-3">
        {slots.map(({ slotNumber, site }) => (
          // Just under a fifth, so that a rounding error cannot wrap the fifth slot.
          <View key={slotNumber} className="w-[19.99%] p-1">
            {site ? <FilledSlot site={site} /> : <EmptySlot slotNumber={slotNumber} />}
          </View>
        ))}
      </View>
    </View>
  )
}
