import ArrowUpRight from "lucide-react-native/icons/arrow-up-right"
import type { ReactElement } from "react"
import { View } from "react-native"

import appIcon from "@/assets/images/app/icon.png"
import { CREDIT_SECTIONS } from "@/components/settings/credits"
import { ReadingScreen } from "@/components/settings/reading-screen"
import { RowGroup } from "@/components/settings/row-group"
import { Icon } from "@/components/ui/icon"
import { Image } from "@/components/ui/image"
import { InfoItem, ListItem } from "@/components/ui/list-item"
import { Text } from "@/components/ui/text"
import { useExternalLinks } from "@/hooks/use-external-links"
import { useServices } from "@/hooks/use-services"

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices()
  const { openWebsite } = useExternalLinks()

  return (
    <ReadingScreen title="About">
      <View className="items-center px-4 pt-4">
        <Image source={appIcon} className="size-24 rounded-3xl" />
        <Text role="heading" variant="display" className="mt-4 text-center text-3xl">
          Clerestory
        </Text>
        <Text variant="reading" className="text-center font-serif-italic">
          A field guide to Frank Lloyd Wright
        </Text>
        <Text selectable variant="secondary" className="mt-1">
          Version {appVersion}
        </Text>
      </View>
      <Text variant="secondary" className="px-6 text-center">
        Clerestory is an independent guide. It is not affiliated with or endorsed by the Frank Lloyd
        Wright Foundation.
      </Text>
      {CREDIT_SECTIONS.map(({ title, credits }) => (
        <RowGroup key={title} title={title}>
          {credits.map(({ url, ...credit }) =>
            url === undefined ? (
              <InfoItem key={credit.title} {...credit} />
            ) : (
              <ListItem
                key={credit.title}
                {...credit}
                role="link"
                trailing={<Icon glyph={ArrowUpRight} color="muted-foreground" />}
                onPress={() => openWebsite(url)}
              />
            ),
          )}
        </RowGroup>
      ))}
    </ReadingScreen>
  )
}
