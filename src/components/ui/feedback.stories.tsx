import type { Meta } from "@storybook/react-native-web-vite"
import ArrowDownAZ from "lucide-react-native/icons/arrow-down-a-z"
import LocateFixed from "lucide-react-native/icons/locate-fixed"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { action } from "storybook/actions"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ChoiceMenu } from "@/components/ui/choice-menu"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ToastHost } from "@/components/ui/toast-host"
import { showToast } from "@/lib/toast"

export default { title: "Primitives/Feedback" } satisfies Meta

export function Banners(): ReactElement {
  return (
    <View className="max-w-96 gap-3">
      <Banner icon={LocateFixed} message="Distances are approximate." />
      <Banner
        icon={LocateFixed}
        message="Your phone couldn’t find your location."
        action={{ label: "Try again", onPress: action("retry") }}
        onDismiss={action("dismiss")}
      />
    </View>
  )
}

export function Toasts(): ReactElement {
  return (
    <View className="flex-row justify-center gap-3 pt-32">
      <Button
        label="Success"
        onPress={() => showToast({ kind: "success", title: "Visit saved" })}
      />
      <Button
        label="Error"
        onPress={() =>
          showToast({ kind: "error", title: "Visit not saved", message: "Please try again." })
        }
      />
      <ToastHost />
    </View>
  )
}

export function Confirmation(): ReactElement {
  const [isOpen, setIsOpen] = useState(true)
  const closeDialog = (): void => setIsOpen(false)
  return (
    <View className="items-start">
      <Button label="Delete visit" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmDialog
          title="Delete this visit?"
          message="This can’t be undone."
          confirmLabel="Delete"
          onConfirm={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </View>
  )
}

export function ChoiceSheet(): ReactElement {
  const [value, setValue] = useState("name")
  const choices = [
    { value: "name", label: "A–Z", icon: ArrowDownAZ },
    { value: "distance", label: "Near Me", icon: LocateFixed },
  ]
  return <ChoiceMenu title="Sort by" choices={choices} value={value} onChange={setValue} />
}
