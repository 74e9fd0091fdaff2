import { Children, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"

import { SectionHeader } from "@/components/ui/section-header"
import { Separator } from "@/components/ui/separator"

interface RowGroupProps {
  title?: string
  /** Shown beside the title. */
  detail?: string
  children: ReactNode
}

/** A card of rows, with a hairline between each two. */
export function RowGroup({ title, detail, children }: RowGroupProps): ReactElement {
  return (
    <View className="gap-2 px-4">
      {title !== undefined && <SectionHeader title={title} detail={detail} />}
      <View className="overflow-hidden rounded-xl bg-card">
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Separator />}
            {row}
          </>
        ))}
      </View>
    </View>
  )
}
