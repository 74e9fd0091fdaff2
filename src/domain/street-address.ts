const STREET_LINE = /^\s*\d[^,]*,/
const ZIP_CODE_OR_COUNTRY = /\b(?:\d{5}(?:-\d{4})?|USA|United States)\b/gi

/** Reduces "951 Chicago Ave, Oak Park, IL 60302" to "Oak Park, IL". Other text is unchanged. */
export function extractCityQuery(text: string): string {
  return text.replace(STREET_LINE, "").replace(ZIP_CODE_OR_COUNTRY, "").trim()
}
