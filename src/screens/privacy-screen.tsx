import type { ReactElement } from "react"
import { View } from "react-native"

import { PRIVACY_SECTIONS, type PrivacyTopic } from "@/components/settings/privacy-topics"
import { ReadingScreen } from "@/components/settings/reading-screen"
import { RowGroup } from "@/components/settings/row-group"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

export function PrivacyScreen(): ReactElement {
  return (
    <ReadingScreen title="Privacy">
      <View className="gap-1 px-4 pt-2">
        <Text role="heading" variant="display" className="text-3xl">
          Your journal is yours
        </Text>
        <Text variant="reading" className="text-muted-foreground">
          Clerestory has no account, no analytics, no tracking and no ads.
        </Text>
      </View>
      {PRIVACY_SECTIONS.map(({ title, topics }) => (
        <RowGroup key={title} title={title}>
          {topics.map((topic) => (
            <TopicRow key={topic.title} topic={topic} />
          ))}
        </RowGroup>
      ))}
    </ReadingScreen>
  )
}

function TopicRow({ topic }: { topic: PrivacyTopic }): ReactElement {
  return (
    <View accessible className="gap-1.5 p-4">
      <View className="flex-row items-center gap-2.5">
        <Icon glyph={topic.icon} color="accent" />
        <Text variant="label" className="flex-1">
          {topic.title}
        </Text>
      </View>
      <Text className="text-muted-foreground">{topic.description}</Text>
    </View>
  )
}
