import * as v from "valibot"

/** The message to show beside each invalid field of a form. */
export type FieldErrors<Fields> = Partial<Record<keyof Fields, string>>

export type ValidationResult<Fields> =
  | { status: "valid"; fields: Fields }
  | { status: "invalid"; errors: FieldErrors<Fields> }

/** Validates a form against an object schema, and keeps the first message for each field. */
export function validateFields<Fields>(
  schema: v.GenericSchema<unknown, Fields>,
  input: unknown,
): ValidationResult<Fields> {
  const result = v.safeParse(schema, input, { abortPipeEarly: true })
  if (result.success) {
    return { status: "valid", fields: result.output }
  }
  const entries = result.issues.map((issue) => [issue.path?.[0].key, issue.message])
  return { status: "invalid", errors: Object.fromEntries(entries) }
}
