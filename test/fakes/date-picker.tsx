import { TextInput } from "react-native"

import type { DatePickerProps } from "@/services/date-picker"

/** Ignores the picker's bounds, so that tests can reach the validation behind it. */
export function DatePicker({ label, value, onChange, children }: DatePickerProps) {
  return (
    <>
      {children}
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </>
  )
}
