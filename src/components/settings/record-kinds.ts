import Award from "lucide-react-native/icons/award"
import Bookmark from "lucide-react-native/icons/bookmark"
import Images from "lucide-react-native/icons/images"
import MapPinPlus from "lucide-react-native/icons/map-pin-plus"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import Route from "lucide-react-native/icons/route"

import type { IconGlyph } from "@/components/ui/icon"
import type { RecordKind } from "@/domain/merge"

/** In display order. */
export const RECORD_KINDS: { kind: RecordKind; title: string; icon: IconGlyph }[] = [
  { kind: "visits", title: "Visits", icon: NotebookPen },
  { kind: "photos", title: "Photos", icon: Images },
  { kind: "customSites", title: "Your sites", icon: MapPinPlus },
  { kind: "earnedBadges", title: "Badges", icon: Award },
  { kind: "bookmarks", title: "Bookmarks", icon: Bookmark },
  { kind: "trips", title: "Trips", icon: Route },
]
