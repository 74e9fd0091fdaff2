import type { ReactElement } from "react"
import { View } from "react-native"

import { getSiteImage } from "@/catalog/images"
import { StyleLabel } from "@/components/sites/style-label"
import { Image } from "@/components/ui/image"
import { Text } from "@/components/ui/text"
import { formatCityAndState, type Site } from "@/domain/site"

interface SiteSummaryProps {
  site: Site
  /** Follows the style's name. */
  detail: string
}

/** A site's thumbnail, name, city and style: the content of any row or card that lists a site. */
export function SiteSummary({ site, detail }: SiteSummaryProps): ReactElement {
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
        <StyleLabel style={site.style} detail={detail} />
      </View>
    </View>
  )
}
