import * as v from "valibot"

/** Text for a database column. Drops U+0000, at which expo-sqlite truncates a string on iOS. */
export const storableTextSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replaceAll("\0", "")),
)
