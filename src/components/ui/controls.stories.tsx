import type { Meta } from "@storybook/react-native-web-vite"
import Bookmark from "lucide-react-native/icons/bookmark"
import Navigation from "lucide-react-native/icons/navigation"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Chip } from "@/components/ui/chip"
import { IconButton } from "@/components/ui/icon-button"
import { SearchField } from "@/components/ui/search-field"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { TextField } from "@/components/ui/text-field"

export default { title: "Primitives/Controls" } satisfies Meta

export function Buttons(): ReactElement {
  return (
    <View className="gap-3">
      {(["primary", "secondary", "ghost", "destructive"] as const).map((variant) => (
        <View key={variant} className="flex-row flex-wrap items-center gap-3">
          <Button variant={variant} label="Directions" icon={Navigation} />
          <Button variant={variant} label="Compact" size="compact" />
          <Button variant={variant} label="Busy" isBusy />
          <Button variant={variant} label="Disabled" disabled />
        </View>
      ))}
    </View>
  )
}

export function IconButtons(): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      {(["plain", "subtle", "overlay", "elevated", "floating"] as const).map((variant) => (
        <IconButton key={variant} variant={variant} label={variant} icon={Bookmark} />
      ))}
    </View>
  )
}

export function Chips(): ReactElement {
  const [isSelected, setIsSelected] = useState(true)
  const toggleSelection = (): void => setIsSelected(!isSelected)
  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip role="checkbox" label="Flat" isSelected={isSelected} onPress={toggleSelection} />
      <Chip
        role="checkbox"
        label="Elevated"
        isElevated
        isSelected={!isSelected}
        onPress={toggleSelection}
      />
    </View>
  )
}

export function Segments(): ReactElement {
  const [value, setValue] = useState("Collection")
  const options = ["Collection", "Journal"].map((label) => ({ value: label, label }))
  return <SegmentedControl label="View" options={options} value={value} onChange={setValue} />
}

export function Fields(): ReactElement {
  const [query, setQuery] = useState("")
  return (
    <View className="max-w-96 gap-4">
      <SearchField
        label="Search"
        placeholder="Name, city or state"
        value={query}
        onChangeText={setQuery}
      />
      <TextField label="Name" defaultValue="Willey House" />
      <TextField label="Year" defaultValue="1999" error="Enter a year from 1880 to 1960." />
      <TextField label="Notes" multiline placeholder="What do you want to remember?" />
    </View>
  )
}
