import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { Pressable } from "react-native"

import { getGraySiteImage, getSiteImage } from "@/catalog/images"
import { CheckMark } from "@/components/ui/check-mark"
import { Image } from "@/components/ui/image"
import { Text } from "@/components/ui/text"
import { getShortName, type Site } from "@/domain/site"
import { mergeClasses } from "@/lib/class-names"

interface SiteTileProps {
  site: Site
  isVisited: boolean
}

/** A grid cell that opens Site detail. Memoized, because React Compiler does not cache list items. */
export const SiteTile = memo(function SiteTile({ site, isVisited }: SiteTileProps): ReactElement {
  const navigation = useNavigation()

  return (
    <Pressable
      role="button"
      aria-label={`${site.name}, ${isVisited ? "visited" : "not visited"}`}
      accessibilityHint="Opens the site"
      className="gap-1 px-1 pb-3 active:opacity-60"
      onPress={() => navigation.navigate("SiteDetail", { siteId: site.id })}
    >
      <Image
        source={isVisited ? getSiteImage(site) : getGraySiteImage(site)}
        recyclingKey={site.id}
        className={mergeClasses(
          "aspect-4/3 w-full rounded-lg",
          !isVisited && "opacity-60 dark:opacity-35",
        )}
      />
      {isVisited && <CheckMark className="absolute top-1.5 right-2.5" />}
      <Text
        variant="caption"
        numberOfLines={2}
        className={mergeClasses(isVisited && "font-medium text-foreground")}
      >
        {getShortName(site)}
      </Text>
    </Pressable>
  )
})
