import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import Route from "lucide-react-native/icons/route"
import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { NearMeStatus } from "@/components/sites/near-me-status"
import { NoSitesFound } from "@/components/sites/no-sites-found"
import { SiteList } from "@/components/sites/site-list"
import { SiteListToolbar } from "@/components/sites/site-list-toolbar"
import { StyleFilter } from "@/components/sites/style-filter"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { useSiteList } from "@/hooks/use-site-list"
import { useSiteSort } from "@/hooks/use-site-sort"
import { useFilters } from "@/hooks/use-stores"

export function SitesScreen(): ReactElement {
  const navigation = useNavigation()
  const { query, setQuery, selectedStyles, statusFilter } = useFilters((state) => state)
  const sortState = useSiteSort()
  const { sort, selectSort } = sortState
  const entries = useSiteList(sort)

  return (
    <Screen
      title="Sites"
      leading={
        <IconButton label="Trips" icon={Route} onPress={() => navigation.navigate("Trips")} />
      }
      trailing={
        <IconButton
          label="Add a site"
          icon={Plus}
          onPress={() => navigation.navigate("CustomSiteEditor", {})}
        />
      }
    >
      <View className="px-4 pb-2">
        <SearchField
          label="Search sites"
          placeholder="Name, city or state"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <StyleFilter />
      <SiteListToolbar siteCount={entries.length} sort={sort} onSortChange={selectSort} />
      <NearMeStatus {...sortState} />
      {entries.length > 0 ? (
        <SiteList
          entries={entries}
          hasStateHeadings={sort === "state"}
          scrollResetKey={JSON.stringify([query, selectedStyles, statusFilter, sort])}
        />
      ) : (
        <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
          <NoSitesFound />
        </ScrollView>
      )}
    </Screen>
  )
}
