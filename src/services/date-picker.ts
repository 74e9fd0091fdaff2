import type { ReactNode } from "react"

import type { CalendarDate } from "@/domain/calendar-date"

/** A control that shows a date and opens a calendar. It fills the remaining width of its row. */
export interface DatePickerProps {
  label: string
  value: CalendarDate
  minimumDate: CalendarDate
  maximumDate: CalendarDate
  onChange: (date: CalendarDate) => void
  onError: () => void
  /** The formatted date, for platforms whose picker has no inline control. */
  children: ReactNode
}
