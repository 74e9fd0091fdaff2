import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { getSiteImage } from "@/catalog/images"
import { Image } from "@/components/ui/image"
import { Text } from "@/components/ui/text"
import { formatCityAndState, type Site } from "@/domain/site"

interface SiteSummaryProps {
  site: Site
  /** The lines below the city. */
  children: ReactNode
}

/** A site's thumbnail, name and city: the content of any row or card that lists a site. */
export function SiteSummary({ site, children }: SiteSummaryProps): ReactElement {
  return (
    <View className="flex-1 flex-row items-center gap-3.5">
      <Image source={getSiteImage(site)} recyclingKey={site.id} className="h-17 w-22 rounded-lg" />
      <View className="flex-1">
        <Text variant="title" numberOfLines={3}>
          {site.name}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {formatCityAndState(site)}
        </Text>
        {children}
      </View>
    </View>
  )
}
