import type { ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { FieldError } from "@/components/ui/field-error"
import { ScalePressable } from "@/components/ui/scale-pressable"
import { Text } from "@/components/ui/text"
import { RatingStar } from "@/components/visits/rating-stars"
import { formatCount } from "@/domain/text"
import { RATINGS } from "@/domain/visit"
import { useServices } from "@/hooks/use-services"
import type { VisitEditorStore } from "@/stores/visit-editor-store"

/** Indexed by rating. */
const RATING_CAPTIONS = [
  "Tap a star to rate your visit",
  "Not for me",
  "Worth a look",
  "Worth a stop",
  "Worth a detour",
  "Worth the whole trip",
]

export function RatingField({ editor }: { editor: VisitEditorStore }): ReactElement {
  const { haptics } = useServices()
  const rating = useStore(editor, (state) => state.draft.rating)
  const error = useStore(editor, (state) => state.errors.rating)

  function selectRating(value: number): void {
    haptics.playSelection()
    editor.getState().setRating(value)
  }

  return (
    <View className="items-center gap-1">
      <View role="radiogroup" aria-label="Rating" className="flex-row">
        {RATINGS.map((value) => (
          <ScalePressable
            key={value}
            role="radio"
            aria-label={formatCount(value, "star")}
            aria-checked={value === rating}
            className="p-1.5"
            onPress={() => selectRating(value)}
          >
            <RatingStar isFilled={rating !== null && value <= rating} size={40} />
          </ScalePressable>
        ))}
      </View>
      {error === undefined && <Text variant="secondary">{RATING_CAPTIONS[rating ?? 0]}</Text>}
      <FieldError message={error} />
    </View>
  )
}
