import { type ReactElement, useState } from "react"
import { ScrollView } from "react-native"

import { Button } from "@/components/ui/button"
import { TextField } from "@/components/ui/text-field"
import type { Trip } from "@/domain/trip"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useServices } from "@/hooks/use-services"
import { useUserData } from "@/hooks/use-stores"
import { useToasts } from "@/hooks/use-toasts"

interface RenameTripFormProps {
  trip: Trip
  onRenamed: () => void
}

export function RenameTripForm({ trip, onRenamed }: RenameTripFormProps): ReactElement {
  const { haptics } = useServices()
  const renameTrip = useUserData((state) => state.renameTrip)
  const { isRunning, runAction } = useAsyncAction()
  const { showSuccess } = useToasts()
  const [name, setName] = useState(trip.name)
  const [error, setError] = useState<string>()

  function changeName(newName: string): void {
    setName(newName)
    setError(undefined)
  }

  function submitName(): void {
    runAction("Trip not renamed", async () => {
      const result = await renameTrip(trip, name)
      if (result.status === "valid") {
        onRenamed()
        showSuccess("Trip renamed")
      } else {
        haptics.playError()
        setError(result.errors.name)
      }
    })
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-4 px-4 pt-1 pb-4"
    >
      <TextField
        className="bg-muted"
        autoFocus
        selectTextOnFocus
        label="Trip name"
        enterKeyHint="done"
        submitBehavior="submit"
        value={name}
        error={error}
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      <Button label="Save name" isBusy={isRunning} onPress={submitName} />
    </ScrollView>
  )
}
