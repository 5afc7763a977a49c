// A stand-in for react-native-file-access 4.0, written from its source. Tests steer it through `files` in fakeFiles.
import { Platform } from 'react-native'

import { device, failsNow, nativeError, toPath } from './fakeFiles'

const contentsOf = (location: string): Buffer => {
  const bytes = device.contents.get(toPath(location))
  if (!bytes || failsNow('read')) {
    throw nativeError('ERR', `Failed to read '${location}'.`)
  }
  return bytes
}

export const Dirs = { CacheDir: '/app/caches' }

export const FileSystem = {
  writeFile: async (path: string, text: string): Promise<void> => {
    // A full disk leaves part of the file behind.
    const isFull = failsNow('write')
    device.contents.set(toPath(path), Buffer.from(isFull ? text.slice(0, 1) : text))
    if (isFull) {
      throw nativeError('ERR', `Failed to write to '${path}'.`)
    }
  },

  /** Android keeps a BOM and replaces bad bytes. iOS leaves both to Foundation, taken here to drop one and refuse the other. */
  readFile: async (path: string): Promise<string> => {
    const bytes = contentsOf(path)
    device.bytesRead += bytes.length
    return Platform.OS === 'android' ? bytes.toString() : new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  },

  /** Android returns its whole buffer, however little it read. */
  readFileChunk: async (path: string, offset: number, length: number, encoding: 'utf8' | 'base64' = 'utf8') => {
    const chunk = contentsOf(path).subarray(offset, offset + length)
    device.bytesRead += chunk.length
    return (Platform.OS === 'android' ? Buffer.concat([chunk], length) : chunk).toString(encoding)
  },

  /** Given a `content://` address, this deletes the learner's own file. */
  unlink: async (path: string): Promise<void> => {
    if (failsNow('unlink') || !device.contents.delete(toPath(path))) {
      throw nativeError('ERR', `Failed to unlink '${path}'.`)
    }
  },
}
