import * as AlertDialog from "@rn-primitives/alert-dialog"
import { type ReactElement, useEffect } from "react"
import { Keyboard, ScrollView, View } from "react-native"

import { Button } from "@/components/ui/button"
import { Overlay } from "@/components/ui/overlay"
import { Text } from "@/components/ui/text"

interface ConfirmDialogProps {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  onCancel: () => void
}

/** Asks before a destructive action. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <AlertDialog.Root open onOpenChange={onCancel} className="absolute">
      <AlertDialog.Portal>
        <Overlay>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="grow justify-center px-6 py-16"
          >
            <AlertDialog.Content
              aria-modal
              aria-label={title}
              className="rounded-3xl bg-elevated p-5"
            >
              <AlertDialog.Title asChild>
                <Text variant="heading">{title}</Text>
              </AlertDialog.Title>
              <AlertDialog.Description asChild>
                <Text className="mt-1 text-muted-foreground">{message}</Text>
              </AlertDialog.Description>
              <View className="mt-5 flex-row flex-wrap gap-2">
                <Button
                  label={cancelLabel}
                  variant="secondary"
                  className="grow"
                  onPress={onCancel}
                />
                <Button
                  label={confirmLabel}
                  variant="destructive"
                  className="grow"
                  onPress={onConfirm}
                />
              </View>
            </AlertDialog.Content>
          </ScrollView>
        </Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  )
}
