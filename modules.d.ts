/// <reference types="uniwind/types" />

declare module "*.css"

// Metro turns an imported image into an asset id.
declare module "*.webp" {
  const assetId: number
  export default assetId
}

declare module "*.png" {
  const assetId: number
  export default assetId
}

declare module "sql.js/dist/sql-wasm-inline.js" {
  export { default } from "sql.js"
}
