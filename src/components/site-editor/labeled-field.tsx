import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { FieldError } from "@/components/ui/field-error"
import { Text } from "@/components/ui/text"

interface LabeledFieldProps {
  /** Hidden from screen readers, so the control needs its own accessibility label. */
  label: string
  error: string | undefined
  children: ReactNode
}

/** Gives a control the label and the error of a text field. */
export function LabeledField({ label, error, children }: LabeledFieldProps): ReactElement {
  return (
    <View className="gap-2">
      <Text aria-hidden className="text-sm font-medium">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  )
}
