import type { ReactElement } from "react"
import { View } from "react-native"

import { isCalendarDate } from "@/domain/calendar-date"
import type { DatePickerProps } from "@/services/date-picker"

/** Lays a transparent date input over the formatted date. */
export function DatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  children,
}: DatePickerProps): ReactElement {
  return (
    <View className="min-h-14 flex-1 items-end justify-center">
      {children}
      <input
        type="date"
        aria-label={label}
        value={value}
        min={minimumDate}
        max={maximumDate}
        className="absolute size-full cursor-pointer opacity-0"
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => isCalendarDate(target.value) && onChange(target.value)}
      />
    </View>
  )
}
