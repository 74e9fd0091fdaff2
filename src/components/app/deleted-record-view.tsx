import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"

/** Replaces a screen that is still in the stack after its record was deleted. */
export function DeletedRecordView({ recordName }: { recordName: string }): ReactElement {
  const navigation = useNavigation()
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow py-12">
      <EmptyState
        drawing="no-visits"
        title={`This ${recordName} was deleted`}
        message="It’s no longer on this phone."
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollView>
  )
}
