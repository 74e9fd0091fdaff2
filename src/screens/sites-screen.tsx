import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import Route from "lucide-react-native/icons/route"
import type { ReactElement } from "react"
import { View } from "react-native"

import { NearMeStatus } from "@/components/sites/near-me-status"
import { SiteListToolbar } from "@/components/sites/site-list-toolbar"
import { SiteResults } from "@/components/sites/site-results"
import { StyleFilter } from "@/components/sites/style-filter"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { useSiteList } from "@/hooks/use-site-list"
import { useSiteSort } from "@/hooks/use-site-sort"
import { useFilters } from "@/hooks/use-stores"

export function SitesScreen(): ReactElement {
  const navigation = useNavigation()
  const query = useFilters((state) => state.query)
  const setQuery = useFilters((state) => state.setQuery)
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
      <SiteResults entries={entries} sort={sort} />
    </Screen>
  )
}
