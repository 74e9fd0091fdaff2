import ArrowUpRight from "lucide-react-native/icons/arrow-up-right"
import BedDouble from "lucide-react-native/icons/bed-double"
import DoorOpen from "lucide-react-native/icons/door-open"
import Eye from "lucide-react-native/icons/eye"
import Globe from "lucide-react-native/icons/globe"
import MapPin from "lucide-react-native/icons/map-pin"
import Ticket from "lucide-react-native/icons/ticket"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon, type IconGlyph } from "@/components/ui/icon"
import { InfoItem, ListItem } from "@/components/ui/list-item"
import { Separator } from "@/components/ui/separator"
import { type AccessType, type BuiltInSite, formatCityAndState } from "@/domain/site"
import { useExternalLinks } from "@/hooks/use-external-links"

const ACCESS_CONTENT: Record<AccessType, { icon: IconGlyph; title: string; defaultNote: string }> =
  {
    tours: { icon: Ticket, title: "Open for tours", defaultNote: "Check times before you drive." },
    public: {
      icon: DoorOpen,
      title: "A working public building",
      defaultNote: "Check hours before you drive.",
    },
    overnight: { icon: BedDouble, title: "You can stay the night", defaultNote: "Book ahead." },
    exterior: {
      icon: Eye,
      title: "View from the street only",
      defaultNote: "Not open to visitors.",
    },
  }

/** How to visit a built-in site: its access, address and website. */
export function AccessCard({ site }: { site: BuiltInSite }): ReactElement {
  const { openWebsite } = useExternalLinks()
  const { icon, title, defaultNote } = ACCESS_CONTENT[site.accessType]
  const { streetAddress, websiteUrl } = site

  return (
    <View className="mx-4 overflow-hidden rounded-xl bg-card">
      <InfoItem icon={icon} title={title} description={site.accessNote ?? defaultNote} />
      {streetAddress !== null && (
        <>
          <Separator />
          <InfoItem icon={MapPin} title={streetAddress} description={formatCityAndState(site)} />
        </>
      )}
      {websiteUrl !== null && (
        <>
          <Separator />
          <ListItem
            role="link"
            icon={Globe}
            title="Website"
            description={new URL(websiteUrl).hostname}
            trailing={<Icon glyph={ArrowUpRight} color="muted-foreground" />}
            onPress={() => openWebsite(websiteUrl)}
          />
        </>
      )}
    </View>
  )
}
