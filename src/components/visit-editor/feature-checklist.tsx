import Info from "lucide-react-native/icons/info"
import { type ReactElement, useState } from "react"
import { Pressable, View } from "react-native"
import { useStore } from "zustand"

import { type Feature, FEATURES, getFeature } from "@/catalog/features"
import { CheckboxIndicator } from "@/components/ui/check-mark"
import { IconButton } from "@/components/ui/icon-button"
import { SectionHeader } from "@/components/ui/section-header"
import { Text } from "@/components/ui/text"
import { FeatureSheet } from "@/components/visit-editor/feature-sheet"
import { useServices } from "@/hooks/use-services"
import type { VisitEditorStore } from "@/stores/visit-editor-store"

interface EditorProps {
  editor: VisitEditorStore
}

function FeatureRow({ editor, feature }: EditorProps & { feature: Feature }): ReactElement {
  const { haptics } = useServices()
  const isChecked = useStore(editor, (state) => state.draft.featureIds.includes(feature.id))
  const [isExplaining, setIsExplaining] = useState(false)

  function toggleFeature(): void {
    haptics.playSelection()
    editor.getState().toggleFeature(feature.id)
  }

  return (
    <View className="flex-row items-center border-b border-border">
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        className="min-h-13 flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
        onPress={toggleFeature}
      >
        <CheckboxIndicator isChecked={isChecked} />
        <Text className="flex-1">{feature.title}</Text>
      </Pressable>
      <IconButton
        label={`About ${feature.title}`}
        icon={Info}
        variant="subtle"
        className="-mr-3"
        onPress={() => setIsExplaining(true)}
      />
      {isExplaining && <FeatureSheet feature={feature} onClose={() => setIsExplaining(false)} />}
    </View>
  )
}

function FeatureGroup({
  editor,
  title,
  features,
}: EditorProps & { title: string; features: Feature[] }): ReactElement {
  return (
    <View className="mb-3">
      <Text role="heading" variant="secondary">
        {title}
      </Text>
      {features.map((feature) => (
        <FeatureRow key={feature.id} editor={editor} feature={feature} />
      ))}
    </View>
  )
}

export function FeatureChecklist({
  editor,
  typicalFeatureIds,
}: EditorProps & { typicalFeatureIds: string[] }): ReactElement {
  const selectedCount = useStore(editor, (state) => state.draft.featureIds.length)
  const hasTypicalFeatures = typicalFeatureIds.length > 0
  const otherFeatures = FEATURES.filter((feature) => !typicalFeatureIds.includes(feature.id))

  return (
    <View className="gap-2">
      <SectionHeader title="What did you see?" detail={`${selectedCount} selected`} />
      {hasTypicalFeatures && (
        <FeatureGroup
          editor={editor}
          title="Typical here"
          features={typicalFeatureIds.map(getFeature)}
        />
      )}
      <FeatureGroup
        editor={editor}
        title={hasTypicalFeatures ? "All other features" : "All features"}
        features={otherFeatures}
      />
    </View>
  )
}
