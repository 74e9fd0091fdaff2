import type { ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { SectionHeader } from "@/components/ui/section-header"
import { TextField } from "@/components/ui/text-field"
import { countCharacters, formatInteger } from "@/domain/text"
import { MAX_NOTES_CHARACTERS } from "@/domain/visit"
import { NOTES_TOO_LONG_MESSAGE } from "@/domain/visit-validation"
import type { VisitEditorStore } from "@/stores/visit-editor-store"

export function NotesField({ editor }: { editor: VisitEditorStore }): ReactElement {
  const notes = useStore(editor, (state) => state.draft.notes)
  const characterCount = countCharacters(notes)

  // No maxLength: it counts UTF-16 code units, and would silently cut pasted text.
  return (
    <View className="gap-2">
      <SectionHeader
        title="Notes"
        detail={`${formatInteger(characterCount)} of ${formatInteger(MAX_NOTES_CHARACTERS)}`}
      />
      <TextField
        label="Notes"
        isLabelHidden
        multiline
        placeholder="What do you want to remember?"
        value={notes}
        error={characterCount > MAX_NOTES_CHARACTERS ? NOTES_TOO_LONG_MESSAGE : undefined}
        onChangeText={editor.getState().setNotes}
      />
    </View>
  )
}
