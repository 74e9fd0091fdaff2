import { type ReactElement, type ReactNode, useState } from "react"
import { View } from "react-native"

import { EndpointResults } from "@/components/trips/endpoint-results"
import { SearchField } from "@/components/ui/search-field"
import type { TripEndpoint } from "@/domain/trip"
import { usePostCommitValue } from "@/hooks/use-post-commit-value"

interface EndpointSearchProps {
  onSelect: (endpoint: TripEndpoint) => void
  /** The choices to show until the user types. */
  children: ReactNode
}

export function EndpointSearch({ onSelect, children }: EndpointSearchProps): ReactElement {
  const [query, setQuery] = useState("")
  const committedQuery = usePostCommitValue(query.trim())

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField
          autoFocus
          label="Search cities and sites"
          placeholder="City or site"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <EndpointResults query={committedQuery} onSelect={onSelect} onClearQuery={() => setQuery("")}>
        {children}
      </EndpointResults>
    </>
  )
}
