import { useNavigation, useScrollToTop } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Download from "lucide-react-native/icons/download"
import Info from "lucide-react-native/icons/info"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Upload from "lucide-react-native/icons/upload"
import { type ReactElement, useRef } from "react"
import { ScrollView } from "react-native"

import { JournalNotice } from "@/components/settings/journal-notice"
import { RowGroup } from "@/components/settings/row-group"
import { StorageGroup } from "@/components/settings/storage-group"
import { Icon } from "@/components/ui/icon"
import { ListItem } from "@/components/ui/list-item"
import { Screen } from "@/components/ui/screen"

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation()
  const scrollViewRef = useRef<ScrollView>(null)
  useScrollToTop(scrollViewRef)
  const chevron = <Icon glyph={ChevronRight} color="muted-foreground" />

  return (
    <Screen title="Settings">
      <ScrollView ref={scrollViewRef} contentContainerClassName="gap-6 pt-2 pb-6">
        <JournalNotice />
        <RowGroup title="Backup">
          <ListItem
            icon={Upload}
            title="Export a backup"
            description="One file, with every photo"
            trailing={chevron}
            onPress={() => navigation.navigate("Export")}
          />
          <ListItem
            icon={Download}
            title="Import a backup"
            description="Restore or merge a journal"
            trailing={chevron}
            onPress={() => navigation.navigate("Import")}
          />
        </RowGroup>
        <StorageGroup />
        <RowGroup>
          <ListItem
            icon={ShieldCheck}
            title="Privacy"
            trailing={chevron}
            onPress={() => navigation.navigate("Privacy")}
          />
          <ListItem
            icon={Info}
            title="About Clerestory"
            trailing={chevron}
            onPress={() => navigation.navigate("About")}
          />
        </RowGroup>
      </ScrollView>
    </Screen>
  )
}
