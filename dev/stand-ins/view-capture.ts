import type { ViewCapture } from "@/services/view-capture"

// The browser build of react-native-view-shot ignores object-fit and misplaces text below a scaled
// parent. Here the browser draws the view itself, as an SVG image, which can load no other file.

async function fetchDataUrl(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob()
  return `data:${blob.type};base64,${new Uint8Array(await blob.arrayBuffer()).toBase64()}`
}

async function serializeRule(rule: CSSRule): Promise<string> {
  const fontUrl = rule instanceof CSSFontFaceRule && /url\("(.+?)"\)/.exec(rule.cssText)?.[1]
  return fontUrl ? rule.cssText.replace(fontUrl, await fetchDataUrl(fontUrl)) : rule.cssText
}

/** Returns the markup of `element`, with its images, styles and fonts inlined. */
async function serializeElement(element: HTMLElement): Promise<string> {
  const clone = element.cloneNode(true) as HTMLElement
  for (const image of clone.querySelectorAll("img")) {
    image.src = await fetchDataUrl(image.src)
  }
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])
  const style = document.createElement("style")
  style.append(...(await Promise.all(rules.map(serializeRule))))
  clone.append(style)
  return new XMLSerializer().serializeToString(clone)
}

export const viewCapture: ViewCapture = {
  captureJpeg: async (view, { width, height }) => {
    // In react-native-web, a view's ref is its DOM element.
    const element = view as unknown as HTMLElement
    const svg = `
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${element.offsetWidth} ${element.offsetHeight}">
        <foreignObject width="100%" height="100%">${await serializeElement(element)}</foreignObject>
      </svg>`
    const image = new Image()
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`
    await image.decode()

    const canvas = new OffscreenCanvas(width, height)
    canvas.getContext("2d")?.drawImage(image, 0, 0, width, height)
    return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg", quality: 1 }))
  },
}
