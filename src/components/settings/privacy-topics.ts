import CloudIcon from "lucide-react-native/icons/cloud"
import ExternalLink from "lucide-react-native/icons/external-link"
import Images from "lucide-react-native/icons/images"
import LocateFixed from "lucide-react-native/icons/locate-fixed"
import LockOpen from "lucide-react-native/icons/lock-open"
import MapIcon from "lucide-react-native/icons/map"
import NotebookPen from "lucide-react-native/icons/notebook-pen"

import type { IconGlyph } from "@/components/ui/icon"

export interface PrivacyTopic {
  icon: IconGlyph
  title: string
  description: string
}

interface PrivacySection {
  title: string
  topics: PrivacyTopic[]
}

export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: "What stays on your phone",
    topics: [
      {
        icon: NotebookPen,
        title: "Your journal",
        description:
          "Visits, notes, sites and trips are stored here. Clerestory has no server to send them to.",
      },
      {
        icon: Images,
        title: "Your photos",
        description:
          "Clerestory sees only the photos you choose, and keeps its copies without their location data.",
      },
      {
        icon: LocateFixed,
        title: "Your location",
        description:
          "If you allow it, Clerestory uses your position while it’s open, to find what’s nearby. It’s saved only in a trip that you plan from where you are.",
      },
    ],
  },
  {
    title: "What can leave it",
    topics: [
      {
        icon: MapIcon,
        title: "Map requests",
        description:
          "The map is drawn by Apple on iPhone and by Google on Android. They receive requests for the map tiles you view. Google also receives diagnostics from its map software: your IP address, crash data and an identifier.",
      },
      {
        icon: CloudIcon,
        title: "Your phone’s own backup",
        description:
          "An iPhone’s iCloud or computer backup may include your journal. On Android, cloud backup is off for Clerestory.",
      },
      {
        icon: LockOpen,
        title: "Backups you export",
        description:
          "An export holds your notes and photos unencrypted. Anyone who has the file can see them.",
      },
      {
        icon: ExternalLink,
        title: "What you open or share",
        description:
          "Directions, websites and cards go to other apps, which have their own privacy policies.",
      },
    ],
  },
]
