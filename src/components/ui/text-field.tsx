import type { ReactElement, Ref } from "react"
import { TextInput, type TextInputProps, View } from "react-native"

import { FieldError } from "@/components/ui/field-error"
import { Text } from "@/components/ui/text"
import { mergeClasses } from "@/lib/class-names"
import { useThemeColor } from "@/lib/theme"

interface TextFieldProps extends TextInputProps {
  label: string
  /** Keeps the label for screen readers only, where a heading already names the field. */
  isLabelHidden?: boolean
  error?: string
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  isLabelHidden,
  error,
  className,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text aria-hidden className="text-sm font-medium">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={useThemeColor("muted-foreground")}
        cursorColor={useThemeColor("foreground")}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={mergeClasses(
          // A font size without a line height, which would push single-line text down on iOS.
          "min-h-13 rounded-xl border border-card bg-card px-4 py-3 text-(length:--text-base) text-foreground outline-0 focus:border-muted-foreground",
          props.multiline && "min-h-28 text-base",
          error !== undefined && "border-destructive focus:border-destructive",
          className,
        )}
        {...props}
      />
      <FieldError message={error} />
    </View>
  )
}
