import Calendar from "lucide-react-native/icons/calendar"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { FieldError } from "@/components/ui/field-error"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { formatShortDate, toCalendarDate } from "@/domain/calendar-date"
import { MIN_VISIT_DATE } from "@/domain/visit"
import { useForegroundListener } from "@/hooks/use-foreground-listener"
import { useServices } from "@/hooks/use-services"
import { useToasts } from "@/hooks/use-toasts"
import type { VisitEditorStore } from "@/stores/visit-editor-store"

export function DateField({ editor }: { editor: VisitEditorStore }): ReactElement {
  const { DatePicker, getCurrentTime } = useServices()
  const { showError } = useToasts()
  const visitDate = useStore(editor, (state) => state.draft.visitDate)
  const initialVisitDate = useStore(editor, (state) => state.draft.initialVisitDate)
  const error = useStore(editor, (state) => state.errors.visitDate)

  const [today, setToday] = useState(() => toCalendarDate(getCurrentTime()))
  useForegroundListener(true, () => setToday(toCalendarDate(getCurrentTime())))

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3 rounded-xl bg-card px-4">
        <Icon glyph={Calendar} />
        <Text>Date</Text>
        <DatePicker
          label="Visit date"
          value={visitDate}
          minimumDate={MIN_VISIT_DATE}
          // After travel to the west, a maximum of today would make the picker change a valid date.
          maximumDate={initialVisitDate > today ? initialVisitDate : today}
          onChange={editor.getState().setVisitDate}
          onError={() => showError("Couldn’t open the calendar", "Please try again.")}
        >
          <Text variant="label">{formatShortDate(visitDate)}</Text>
        </DatePicker>
      </View>
      <FieldError message={error} />
    </View>
  )
}
