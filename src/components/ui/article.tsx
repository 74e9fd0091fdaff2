import type { ReactElement } from "react"
import { Text as NativeText, View } from "react-native"
import Markdown, { type RenderRules } from "react-native-markdown-display"

import { Text } from "@/components/ui/text"

// Inline rules use the unstyled NativeText, so that they inherit from their block.
const RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} className="gap-3">
      {children}
    </View>
  ),
  heading2: (node, children) => (
    <Text key={node.key} role="heading" variant="heading" className="mt-3">
      {children}
    </Text>
  ),
  paragraph: (node, children) => (
    <Text key={node.key} variant="reading">
      {children}
    </Text>
  ),
  bullet_list: (node, children) => (
    <View key={node.key} className="gap-2">
      {children}
    </View>
  ),
  list_item: (node, children) => (
    <View key={node.key} className="flex-row gap-3">
      <Text aria-hidden variant="reading" className="text-accent">
        •
      </Text>
      <Text variant="reading" className="flex-1">
        {children}
      </Text>
    </View>
  ),
  textgroup: (node, children) => <NativeText key={node.key}>{children}</NativeText>,
  em: (node, children) => (
    <NativeText key={node.key} className="font-serif-italic">
      {children}
    </NativeText>
  ),
  strong: (node, children) => (
    <NativeText key={node.key} className="font-serif">
      {children}
    </NativeText>
  ),
  text: (node) => node.content,
}

/** Renders the app's own Markdown. Never pass it text that a user wrote. */
export function Article({ markdown }: { markdown: string }): ReactElement {
  return <Markdown rules={RULES}>{markdown}</Markdown>
}
