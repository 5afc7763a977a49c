// A stand-in for @react-native-documents/picker 12.1, written from its source. Tests steer it through `files` in fakeFiles.
import type { SaveDocumentsOptions, SaveDocumentsResponse } from '@react-native-documents/picker'
import { Platform } from 'react-native'

import { device, failsNow, nativeError, toPath } from './fakeFiles'

export const PICKED_ON_ANDROID = 'content://provider/document/primary%3Amy%20backup.json'
const PICKED_ON_IOS = 'file:///app/tmp/Inbox/my%20backup.json'

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' }

export const isErrorWithCode = (error: unknown): boolean =>
  typeof error === 'object' && error !== null && 'code' in error

const cancelled = (): Error => nativeError(errorCodes.OPERATION_CANCELED, 'user canceled the document picker')

/** Resolves once the learner has chosen. */
const showPicker = async (purpose: 'pick' | 'save'): Promise<void> => {
  // Android allows one call at a time, and iOS one of each kind.
  const picker = Platform.OS === 'android' ? 'any' : purpose
  const { openPickers, hold, cancelsNext } = device
  if (openPickers.has(picker)) {
    throw nativeError(errorCodes.IN_PROGRESS, 'previous promise did not settle')
  }
  if (failsNow('picker')) {
    throw nativeError('NULL_PRESENTER', 'nothing can present the picker')
  }
  Object.assign(device, { hold: null, cancelsNext: false })
  openPickers.add(picker)
  await hold
  openPickers.delete(picker)
  if (cancelsNext) {
    throw cancelled()
  }
}

/** Import mode: iOS copies the file into the app, and Android lends the file itself. */
export const pick = async ({ type }: { type?: unknown } = {}): Promise<[{ uri: string; size: number | null }]> => {
  await showPicker('pick')
  // The offered file has a label that no filter expects, so a filter leaves the learner nothing to pick.
  if (!device.offer || type) {
    throw cancelled()
  }
  const uri = Platform.OS === 'android' ? PICKED_ON_ANDROID : PICKED_ON_IOS
  device.contents.set(toPath(uri), device.offer.bytes)
  return [{ uri, size: device.offer.size }]
}

const readSource = (uri: string): Buffer => {
  const bytes = uri.startsWith('file://') ? device.contents.get(toPath(uri)) : undefined
  if (!bytes) {
    throw nativeError('EUNSPECIFIED', `No file at ${uri}`)
  }
  return bytes
}

const saveOnAndroid = async (source: string, options: SaveDocumentsOptions): Promise<SaveDocumentsResponse> => {
  if (!options.mimeType) {
    throw nativeError('OTHER_PRESENTING_ERROR', 'MIME type could not be determined from the URI')
  }
  await showPicker('save')
  const name = options.fileName ?? ''
  const uri = `content://provider/document/${encodeURIComponent(name)}`
  const bytes = readSource(source)
  if (failsNow('copy')) {
    return { uri, name, error: 'No output stream found for destination file' }
  }
  // The stream does not truncate, so the tail of a longer file of that name stays.
  const tail = device.contents.get(uri)?.subarray(bytes.length) ?? Buffer.alloc(0)
  const written = Buffer.concat([bytes, tail])
  device.contents.set(uri, written)
  device.saved.push({ name, text: written.toString() })
  return { uri, name, error: null }
}

const saveOnIos = async (source: string, { copy }: SaveDocumentsOptions): Promise<SaveDocumentsResponse> => {
  await showPicker('save')
  const path = toPath(source)
  const name = path.slice(path.lastIndexOf('/') + 1)
  device.saved.push({ name, text: readSource(source).toString() })
  if (!copy) {
    device.contents.delete(path)
  }
  return { uri: `file:///documents/${encodeURIComponent(name)}`, name, error: null }
}

export const saveDocuments = async (options: SaveDocumentsOptions): Promise<[SaveDocumentsResponse]> => {
  const save = Platform.OS === 'android' ? saveOnAndroid : saveOnIos
  return [await save(options.sourceUris[0] ?? '', options)]
}
