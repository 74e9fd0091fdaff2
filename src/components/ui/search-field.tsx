import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { TextInput, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { useThemeColor } from "@/lib/theme"

interface SearchFieldProps {
  /** Read by screen readers. */
  label: string
  placeholder: string
  value: string
  onChangeText: (text: string) => void
  autoFocus?: boolean
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-muted pl-3.5">
      <Icon glyph={Search} color="muted-foreground" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={useThemeColor("muted-foreground")}
        cursorColor={useThemeColor("foreground")}
        className="min-h-12 min-w-0 flex-1 py-2 text-(length:--text-base) text-foreground outline-0"
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          label="Clear search"
          icon={X}
          variant="subtle"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  )
}
