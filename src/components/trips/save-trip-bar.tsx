import type { ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { ActionBar } from "@/components/ui/action-bar"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { formatCount } from "@/domain/text"
import type { TripEditorStore } from "@/stores/trip-editor-store"

interface SaveTripBarProps {
  editor: TripEditorStore
  isBusy: boolean
  onSave: () => void
}

export function SaveTripBar({ editor, isBusy, onSave }: SaveTripBarProps): ReactElement {
  const stopCount = useStore(editor, (state) => state.draft.siteIds.length)
  return (
    <ActionBar>
      <View accessible aria-live="polite" className="flex-1 justify-center">
        <Text variant="label">
          {stopCount === 0 ? "Choose stops" : formatCount(stopCount, "stop")}
        </Text>
        {stopCount > 1 && <Text variant="caption">Ordered for you</Text>}
      </View>
      <Button
        label="Save trip"
        className="self-center px-7"
        isBusy={isBusy}
        disabled={stopCount === 0}
        onPress={onSave}
      />
    </ActionBar>
  )
}
