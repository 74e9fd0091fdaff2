import { useNavigation } from "@react-navigation/native"
import Share from "lucide-react-native/icons/share"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Journal } from "@/components/journal/journal"
import { Collection } from "@/components/progress/collection"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { SegmentedControl } from "@/components/ui/segmented-control"

type Segment = "collection" | "journal"

const SEGMENTS: { value: Segment; label: string }[] = [
  { value: "collection", label: "Collection" },
  { value: "journal", label: "Journal" },
]

export function ProgressScreen(): ReactElement {
  const navigation = useNavigation()
  const [segment, setSegment] = useState<Segment>("collection")
  const [query, setQuery] = useState("")

  return (
    <Screen
      title="Progress"
      trailing={
        <IconButton
          label="Share your collection"
          icon={Share}
          onPress={() => navigation.navigate("CollectionCard")}
        />
      }
    >
      <View className="px-4 pb-2">
        <SegmentedControl label="View" options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === "collection" ? (
        <Collection />
      ) : (
        <Journal query={query} onQueryChange={setQuery} />
      )}
    </Screen>
  )
}
