import { FlashList } from "@shopify/flash-list"
import Check from "lucide-react-native/icons/check"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { InfoItem, ListItem } from "@/components/ui/list-item"
import { SearchField } from "@/components/ui/search-field"
import { Separator } from "@/components/ui/separator"
import { Text } from "@/components/ui/text"
import { searchStates } from "@/domain/state-search"
import { STATE_NAMES, type StateCode } from "@/domain/us-states"

interface StatePickerProps {
  value: StateCode | null
  onSelect: (stateCode: StateCode) => void
}

export function StatePicker({ value, onSelect }: StatePickerProps): ReactElement {
  const [query, setQuery] = useState("")

  function renderState({ item: stateCode }: { item: StateCode }): ReactElement {
    const isSelected = stateCode === value
    return (
      <ListItem
        role="radio"
        aria-label={STATE_NAMES[stateCode]}
        aria-checked={isSelected}
        title={STATE_NAMES[stateCode]}
        trailing={
          isSelected ? <Icon glyph={Check} /> : <Text variant="secondary">{stateCode}</Text>
        }
        onPress={() => onSelect(stateCode)}
      />
    )
  }

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField
          label="Search states"
          placeholder="Name or abbreviation"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={searchStates(query)}
        renderItem={renderState}
        keyExtractor={(stateCode) => stateCode}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <InfoItem
            title="No states match"
            description="Try a name such as Iowa, or IA for short."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  )
}
