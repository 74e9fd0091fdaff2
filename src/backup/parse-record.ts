import * as v from "valibot"

import { BackupRejectedError, getExcerpt } from "@/backup/rejection"

/** A form's message for a wrong type, such as "Drop a pin", would make no sense for a file. */
const TYPE_MESSAGES: Record<string, string> = {
  string: "It should be text.",
  number: "It should be a number.",
  array: "It should be a list.",
  object: "It should be a group of fields.",
}

function explainIssue(issue: v.GenericIssue): string {
  const fieldPath = v.getDotPath(issue)
  const subject = fieldPath === null ? "The entry" : `“${fieldPath}”`
  // The path has the value as the file gave it, before any transformation.
  const value = issue.path ? issue.path.at(-1)?.value : issue.input
  if (value === undefined) {
    return `${subject} is missing.`
  }
  const message = TYPE_MESSAGES[issue.type] ?? issue.message
  return `${subject} is ${getExcerpt(JSON.stringify(value))}. ${message}`
}

/** Returns `value` without its unknown keys, or rejects the backup with its first invalid field. */
export function parseRecord<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
  getName: () => string,
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true })
  if (!result.success) {
    const detail = { location: getName(), explanation: explainIssue(result.issues[0]) }
    throw new BackupRejectedError("invalid-value", detail)
  }
  return result.output
}
