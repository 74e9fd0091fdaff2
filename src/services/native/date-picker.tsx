import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { endOfDay } from "date-fns/endOfDay"
import { startOfDay } from "date-fns/startOfDay"
import type { ReactElement } from "react"
import { Platform, Pressable, View } from "react-native"

import { formatLongDate, toCalendarDate, toLocalNoon } from "@/domain/calendar-date"
import { useThemeColor } from "@/lib/theme"
import type { DatePickerProps } from "@/services/date-picker"

const CONTAINER_CLASS_NAME = "min-h-14 flex-1 items-end justify-center"

export function DatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onError,
  children,
}: DatePickerProps): ReactElement {
  const accentColor = useThemeColor("accent")
  const pickerOptions = {
    value: toLocalNoon(value),
    // Given only a maximum, Android clamps the selection to 1970 or later.
    minimumDate: startOfDay(toLocalNoon(minimumDate)),
    maximumDate: endOfDay(toLocalNoon(maximumDate)),
    onValueChange: (_event: unknown, date: Date): void => onChange(toCalendarDate(date)),
  }

  if (Platform.OS === "ios") {
    return (
      <View className={CONTAINER_CLASS_NAME}>
        <DateTimePicker
          {...pickerOptions}
          mode="date"
          display="compact"
          accentColor={accentColor}
          accessibilityLabel={label}
        />
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${formatLongDate(value)}`}
      accessibilityHint="Opens a calendar"
      className={`${CONTAINER_CLASS_NAME} active:opacity-60`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerOptions, mode: "date", onError })}
    >
      {children}
    </Pressable>
  )
}
