import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { mergeClasses } from "@/lib/class-names"

interface SectionHeaderProps {
  title: string
  /** A count or status at the trailing edge, such as "2 of 10". */
  detail?: string
  className?: string
}

export function SectionHeader({ title, detail, className }: SectionHeaderProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        "flex-row flex-wrap items-baseline justify-between gap-x-3",
        className,
      )}
    >
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {detail !== undefined && <Text variant="secondary">{detail}</Text>}
    </View>
  )
}
