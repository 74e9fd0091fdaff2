import CalendarClock from "lucide-react-native/icons/calendar-clock"
import type { ReactElement } from "react"
import { useStore } from "zustand"

import { Banner } from "@/components/ui/banner"
import { formatLongDate } from "@/domain/calendar-date"
import { getSuggestedDate } from "@/domain/visit-draft"
import type { VisitEditorStore } from "@/stores/visit-editor-store"

export function DateSuggestion({ editor }: { editor: VisitEditorStore }): ReactElement | null {
  const suggestedDate = useStore(editor, (state) => getSuggestedDate(state.draft))
  const visitDate = useStore(editor, (state) => state.draft.visitDate)
  const { setVisitDate } = editor.getState()

  if (suggestedDate === undefined) {
    return null
  }
  return (
    <Banner
      icon={CalendarClock}
      message={`Your photo was taken on ${formatLongDate(suggestedDate)}.`}
      action={{ label: "Use that date", onPress: () => setVisitDate(suggestedDate) }}
      onDismiss={() => setVisitDate(visitDate)}
    />
  )
}
