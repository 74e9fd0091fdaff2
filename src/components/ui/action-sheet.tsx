import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import type { IconGlyph } from "@/components/ui/icon"
import { ListItem } from "@/components/ui/list-item"
import { Sheet } from "@/components/ui/sheet"

interface SheetAction {
  title: string
  icon: IconGlyph
  isDestructive?: boolean
  onPress: () => void
}

interface ActionSheetProps {
  title: string
  actions: SheetAction[]
  /** Also called before an action's `onPress`. */
  onClose: () => void
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    onClose()
    action.onPress()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerClassName="pb-3">
        {actions.map((action) => (
          <ListItem key={action.title} {...action} onPress={() => runAction(action)} />
        ))}
      </ScrollView>
    </Sheet>
  )
}
