import { pick } from '@react-native-documents/picker'
import { Platform } from 'react-native'

import { device, files } from '../../testing/fakeFiles'
import { PICKED_ON_ANDROID } from '../../testing/fakePicker'
import { openFile, saveFile } from '../backupFile'

const NAME = 'backup.json'
const TEXT = '{"phrase":"你好"}\r\n'
const LIMIT = 100

const runOn = (os: string): void => {
  Object.assign(Platform, { OS: os })
}

beforeEach(files.reset)

describe.each(['ios', 'android'])('the backup file on %s', os => {
  beforeEach(() => runOn(os))

  describe('saving', () => {
    it.each([NAME, '备份 100% #1?.json'])('keeps the text under the name %s, and leaves nothing behind', async name => {
      expect(await saveFile(name, TEXT)).toBe(true)
      expect(files.saved).toEqual([{ name, text: TEXT }])
      expect(files.temporary).toEqual([])
    })

    it('gives false when the learner cancels', async () => {
      files.cancelNext()
      expect(await saveFile(NAME, TEXT)).toBe(false)
      expect(files.saved).toEqual([])
      expect(files.temporary).toEqual([])
    })

    it.each(['write', 'picker'] as const)('rejects when the %s fails, cleans up, and can try again', async step => {
      files.failNext(step)
      await expect(saveFile(NAME, TEXT)).rejects.toThrow()
      expect(files.saved).toEqual([])
      expect(files.temporary).toEqual([])
      expect(await saveFile(NAME, TEXT)).toBe(true)
    })

    it('succeeds though the temporary file cannot be removed', async () => {
      files.failNext('unlink')
      expect(await saveFile(NAME, TEXT)).toBe(true)
    })

    it('is not disturbed by another request while its picker is open', async () => {
      files.offer(TEXT)
      const choose = files.holdNext()
      const first = saveFile(NAME, TEXT)
      expect(await saveFile(NAME, 'other')).toBe(false)
      expect(await openFile(LIMIT)).toBe('cancelled')
      choose()
      expect(await first).toBe(true)
      expect(files.saved).toEqual([{ name: NAME, text: TEXT }])
    })
  })

  describe('opening', () => {
    it.each([
      { text: TEXT },
      { text: TEXT, size: null },
      { text: '' },
      { text: 'x'.repeat(LIMIT) },
      { text: 'x'.repeat(LIMIT), size: null },
    ])('reads a file within the limit, and leaves nothing behind (%#)', async offer => {
      files.offer(offer)
      expect(await openFile(LIMIT)).toEqual({ text: offer.text })
      expect(files.temporary).toEqual([])
    })

    it('refuses a file one byte over the limit, unread', async () => {
      files.offer('x'.repeat(LIMIT + 1))
      expect(await openFile(LIMIT)).toBe('tooLarge')
      expect(files.bytesRead).toBe(0)
      expect(files.temporary).toEqual([])
    })

    it.each([
      { bytes: LIMIT + 1, size: null, mostRead: 1 },
      { bytes: 1_000_000, size: null, mostRead: 4096 },
      { bytes: 1_000_000, size: 0, mostRead: 4096 },
    ])('refuses $bytes bytes with a size of $size after a glance', async ({ bytes, size, mostRead }) => {
      files.offer({ text: 'x'.repeat(bytes), size })
      expect(await openFile(LIMIT)).toBe('tooLarge')
      expect(files.bytesRead).toBeLessThanOrEqual(mostRead)
    })

    it.each([
      { text: 'x'.repeat(2 * LIMIT), size: 1 },
      { text: new Uint8Array(2 * LIMIT), size: null },
    ])('refuses a large file that looked small, with a size of $size', async offer => {
      files.offer(offer)
      expect(await openFile(LIMIT)).toBe('tooLarge')
    })

    it('says that the learner cancelled', async () => {
      files.offer(TEXT)
      files.cancelNext()
      expect(await openFile(LIMIT)).toBe('cancelled')
    })

    it("counts the library's own busy error as a cancel", async () => {
      files.offer(TEXT)
      const choose = files.holdNext()
      const other = pick()
      expect(await openFile(LIMIT)).toBe('cancelled')
      choose()
      await other
    })

    it.each(['picker', 'read'] as const)('rejects when the %s fails, cleans up, and can try again', async step => {
      files.offer(TEXT)
      files.failNext(step)
      await expect(openFile(LIMIT)).rejects.toThrow()
      expect(files.temporary).toEqual([])
      expect(await openFile(LIMIT)).toEqual({ text: TEXT })
    })
  })
})

describe('the backup file on Android alone', () => {
  beforeEach(() => runOn('android'))

  it('rejects a save that the picker resolves with an error', async () => {
    files.failNext('copy')
    await expect(saveFile(NAME, TEXT)).rejects.toThrow('No output stream')
    expect(files.temporary).toEqual([])
  })

  it("passes on a BOM, and never deletes the learner's file", async () => {
    files.offer(`\uFEFF${TEXT}`)
    expect(await openFile(LIMIT)).toEqual({ text: `\uFEFF${TEXT}` })
    expect(device.contents.has(PICKED_ON_ANDROID)).toBe(true)
  })
})
