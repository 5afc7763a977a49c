import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker'
import { Platform } from 'react-native'
import { Dirs, FileSystem } from 'react-native-file-access'

type OpenedFile = { text: string } | 'cancelled' | 'tooLarge'

const DISMISSED_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS]
const PROBE_BYTES = 4096
const ONLY_ZEROS_IN_BASE64 = /^A*=*$/

let isPickerOpen = false

// The library's own guard is not enough. A second save would delete the first one's temporary file,
// and iOS lets a pick start during a save.
const withPicker = async <T>(ifDismissed: T, task: () => Promise<T>): Promise<T> => {
  if (isPickerOpen) {
    return ifDismissed
  }
  isPickerOpen = true
  try {
    return await task()
  } catch (error) {
    if (isErrorWithCode(error) && DISMISSED_CODES.includes(error.code)) {
      return ifDismissed
    }
    throw error
  } finally {
    isPickerOpen = false
  }
}

/** The system clears a leftover in time, so a failure here must not hide the outcome. */
const removeTemporary = (path: string): Promise<void> => FileSystem.unlink(path).catch(() => undefined)

const toFileUri = (path: string): string => `file://${path.split('/').map(encodeURIComponent).join('/')}`

/** Asks the learner where to keep `text`. False means that they cancelled, or that a picker is already open. */
export const saveFile = (name: string, text: string): Promise<boolean> =>
  withPicker(false, async () => {
    // iOS takes the name from this file, and Android from `fileName`.
    const path = `${Dirs.CacheDir}/${name}`
    try {
      await FileSystem.writeFile(path, text)
      const [{ error }] = await saveDocuments({
        sourceUris: [toFileUri(path)],
        fileName: name,
        mimeType: 'application/json',
        copy: true,
      })
      if (error) {
        throw new Error(error)
      }
      return true
    } finally {
      await removeTemporary(path)
    }
  })

const isOver = async ({ uri, size }: DocumentPickerResponse, maxBytes: number): Promise<boolean> => {
  if (size) {
    return size > maxBytes
  }
  // With no size from the provider, `stat` on Android has none either, so look just past the limit.
  // Beyond a file's end iOS returns nothing, and Android returns zeros.
  return !ONLY_ZEROS_IN_BASE64.test(await FileSystem.readFileChunk(uri, maxBytes, PROBE_BYTES, 'base64'))
}

/** Asks the learner for a file of any type, as providers label JSON in several ways. The text may start with a BOM. */
export const openFile = (maxBytes: number): Promise<OpenedFile> =>
  withPicker<OpenedFile>('cancelled', async () => {
    const [file] = await pick({ mode: 'import' })
    try {
      if (await isOver(file, maxBytes)) {
        return 'tooLarge'
      }
      const text = await FileSystem.readFile(file.uri)
      // A provider can give a wrong size, and a run of zeros passes for a file's end.
      return text.length > maxBytes ? 'tooLarge' : { text }
    } finally {
      // iOS hands over a copy. Android hands over the learner's own file, which must stay.
      if (Platform.OS === 'ios') {
        await removeTemporary(file.uri)
      }
    }
  })
