import type { Meta } from "@storybook/react-native-web-vite"
import Pencil from "lucide-react-native/icons/pencil"
import Ticket from "lucide-react-native/icons/ticket"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { CheckMark } from "@/components/ui/check-mark"
import { EmptyState } from "@/components/ui/empty-state"
import { InfoItem, ListItem } from "@/components/ui/list-item"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Separator } from "@/components/ui/separator"
import { Text } from "@/components/ui/text"

export default { title: "Primitives/Content" } satisfies Meta

const TEXT_VARIANTS = [
  "display",
  "heading",
  "title",
  "reading",
  "body",
  "label",
  "secondary",
  "caption",
] as const

export function Typography(): ReactElement {
  return (
    <View className="gap-2">
      {TEXT_VARIANTS.map((variant) => (
        <Text key={variant} variant={variant}>{`Fallingwater, in ${variant}`}</Text>
      ))}
    </View>
  )
}

export function Rows(): ReactElement {
  return (
    <View className="max-w-96 overflow-hidden rounded-xl bg-card">
      <InfoItem
        icon={Ticket}
        title="Open for tours"
        description="Check times before you drive."
        trailing={<CheckMark />}
      />
      <Separator />
      <ListItem icon={Pencil} title="Edit site" />
      <Separator />
      <ListItem icon={Trash} title="Delete site" isDestructive />
    </View>
  )
}

export function ProgressBars(): ReactElement {
  return (
    <View className="max-w-96 gap-4">
      <ProgressBar label="Empty" fraction={0} />
      <ProgressBar label="Prairie" fraction={0.2} color="prairie" />
      <ProgressBar label="Usonian" fraction={0.6} color="usonian" />
      <ProgressBar label="Organic" fraction={1} color="organic" />
    </View>
  )
}

export function Empty(): ReactElement {
  return (
    <EmptyState
      drawing="no-results"
      title="No sites match"
      message="Try another name, city or state."
    >
      <Button label="Clear filters" />
    </EmptyState>
  )
}
