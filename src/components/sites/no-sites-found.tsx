import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { useFilters } from "@/hooks/use-stores"

const EMPTY_STATUS_CONTENT = {
  bookmarked: {
    drawing: "no-bookmarks",
    title: "Nothing on your list yet",
    message: "Tap the bookmark on any site to keep it here.",
  },
  visited: {
    drawing: "no-visits",
    title: "No visits yet",
    message: "Open a site you’ve been to and tap Log visit.",
  },
  unvisited: {
    drawing: "success",
    title: "You’ve seen them all",
    message: "Every site in the guide has a visit.",
  },
} as const

/** Explains why the Sites list is empty. */
export function NoSitesFound(): ReactElement {
  const navigation = useNavigation()
  const { query, selectedStyles, statusFilter, clearFilters } = useFilters((state) => state)
  const searchedName = query.trim()

  if (statusFilter !== "all" && searchedName === "" && selectedStyles.length === 0) {
    return (
      <EmptyState {...EMPTY_STATUS_CONTENT[statusFilter]}>
        <Button label="Show all sites" onPress={clearFilters} />
      </EmptyState>
    )
  }
  return (
    <EmptyState
      drawing="no-results"
      title="No sites match"
      message="Try another name, city or state."
    >
      <Button label="Clear filters" onPress={clearFilters} />
      <Button
        label="Add your own site"
        icon={Plus}
        variant="ghost"
        onPress={() => navigation.navigate("CustomSiteEditor", { initialName: searchedName })}
      />
    </EmptyState>
  )
}
