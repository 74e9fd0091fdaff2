import { type ComponentProps, type ReactElement, type ReactNode, useEffect } from "react"
import { ScrollView, View } from "react-native"

import { ActionBar } from "@/components/ui/action-bar"
import { EmptyState } from "@/components/ui/empty-state"
import { announceMessage } from "@/lib/accessibility"

interface StepLayoutProps extends ComponentProps<typeof EmptyState> {
  /** The buttons of the action bar. */
  footer?: ReactNode
}

/** One step of an export or import: a drawing, a heading, details and the next action. */
export function StepLayout({
  drawing,
  title,
  message,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  // The steps share one route, so a screen reader would not notice the change.
  useEffect(() => announceMessage(title), [title])

  return (
    <>
      <ScrollView tabIndex={0} contentContainerClassName="grow justify-center pb-6">
        <EmptyState drawing={drawing} title={title} message={message} className="grow-0 py-2" />
        <View className="gap-3">{children}</View>
      </ScrollView>
      {footer !== undefined && <ActionBar>{footer}</ActionBar>}
    </>
  )
}
