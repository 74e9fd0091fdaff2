import type { ReactElement } from "react"
import { View } from "react-native"

import { StateField } from "@/components/site-editor/state-field"
import { TextField } from "@/components/ui/text-field"
import type { CustomSiteFormState } from "@/hooks/use-custom-site-form"

export function DetailFields({ form, errors, updateForm }: CustomSiteFormState): ReactElement {
  return (
    <View className="gap-6">
      <StateField
        value={form.stateCode}
        error={errors.stateCode}
        onChange={(stateCode) => updateForm({ stateCode })}
      />
      <TextField
        label="City"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={form.city}
        error={errors.city}
        onChangeText={(city) => updateForm({ city })}
      />
      <TextField
        label="Year completed"
        placeholder="Optional"
        inputMode="numeric"
        value={form.yearText}
        error={errors.yearCompleted}
        onChangeText={(yearText) => updateForm({ yearText })}
      />
      <TextField
        label="Description"
        placeholder="Optional. What makes it worth the trip?"
        multiline
        value={form.description}
        error={errors.description}
        onChangeText={(description) => updateForm({ description })}
      />
    </View>
  )
}
