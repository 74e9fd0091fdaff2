import { type ReactElement, useState } from "react"
import { ScrollView } from "react-native"

import { EndpointFields } from "@/components/trips/endpoint-fields"
import { EndpointSheet } from "@/components/trips/endpoint-sheet"
import { ActionBar } from "@/components/ui/action-bar"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import type { TripEditorStore } from "@/stores/trip-editor-store"

/** The editor's content until the trip has an origin. */
export function OriginPrompt({ editor }: { editor: TripEditorStore }): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false)
  return (
    <>
      <ScrollView contentContainerClassName="grow pt-2">
        <EndpointFields editor={editor} />
        <EmptyState
          drawing="no-trips"
          title="Where are you setting out?"
          message="Choose a start to see what’s nearby. Add an end to see what’s on the way."
        />
      </ScrollView>
      <ActionBar>
        <Button label="Choose a start" className="grow" onPress={() => setIsChoosing(true)} />
      </ActionBar>
      {isChoosing && (
        <EndpointSheet editor={editor} field="origin" onClose={() => setIsChoosing(false)} />
      )}
    </>
  )
}
