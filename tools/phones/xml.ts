import { DOMParser, type Document, type Element, onWarningStopParsing } from '@xmldom/xmldom'
import { readFileSync } from 'node:fs'

/** Throws on anything that is not well formed. */
export const readXml = (path: string): Document =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(readFileSync(path, 'utf8'), 'text/xml')

export type Attributes = Record<string, string>

/** The attributes of each element with this tag, or of every element for `*`. */
export const attributesOf = (parent: Document | Element, tag: string): Attributes[] =>
  [...parent.getElementsByTagName(tag)].map(element =>
    Object.fromEntries([...element.attributes].map(({ name, value }) => [name, value])),
  )
