import { resolveObjectURL } from 'node:buffer'

import type * as BackupFile from '../backupFile.web'

const TEXT = '{"phrase":"你好"}'
const LIMIT = 100

const createElement = () =>
  Object.assign(new EventTarget(), { click: jest.fn(), files: [] as Blob[], value: '', href: '', download: '' })

describe('the backup file in a browser', () => {
  let service: typeof BackupFile
  let element: ReturnType<typeof createElement>
  let append: jest.Mock

  const choose = (file: Blob): void => {
    Object.assign(element, { files: [file], value: 'backup.json' })
    element.dispatchEvent(new Event('change'))
  }

  beforeEach(() => {
    jest.useFakeTimers()
    jest.resetModules()
    element = createElement()
    append = jest.fn()
    Object.assign(globalThis, { document: { createElement: () => element, body: { append } } })
    service = require('../backupFile.web')
  })

  afterEach(() => {
    jest.useRealTimers()
  })

  it('downloads the text under its name, and frees it later', async () => {
    expect(await service.saveFile('backup.json', TEXT)).toBe(true)
    expect(element.download).toBe('backup.json')
    expect(element.click).toHaveBeenCalledTimes(1)
    expect(await resolveObjectURL(element.href)?.text()).toBe(TEXT)
    jest.advanceTimersByTime(service.DOWNLOAD_LIFETIME_MS)
    expect(resolveObjectURL(element.href)).toBeUndefined()
  })

  it('opens the chooser within the call, from an input in the page', async () => {
    const opened = service.openFile(LIMIT)
    expect(append).toHaveBeenCalledWith(element)
    expect(element.click).toHaveBeenCalledTimes(1)
    choose(new Blob([TEXT]))
    expect(await opened).toEqual({ text: TEXT })
  })

  it('clears the last choice, so that the same file can be chosen again', async () => {
    const first = service.openFile(LIMIT)
    choose(new Blob([TEXT]))
    await first
    void service.openFile(LIMIT)
    expect(element.value).toBe('')
    expect(append).toHaveBeenCalledTimes(1)
  })

  it('refuses a file over the limit, unread', async () => {
    const file = new Blob(['x'.repeat(LIMIT + 1)])
    const read = jest.spyOn(file, 'text')
    const opened = service.openFile(LIMIT)
    choose(file)
    expect(await opened).toBe('tooLarge')
    expect(read).not.toHaveBeenCalled()
  })

  it('rejects when the file cannot be read', async () => {
    const file = new Blob([TEXT])
    jest.spyOn(file, 'text').mockRejectedValue(new Error('not readable'))
    const opened = service.openFile(LIMIT)
    choose(file)
    await expect(opened).rejects.toThrow('not readable')
  })

  it('says that the learner cancelled', async () => {
    const opened = service.openFile(LIMIT)
    element.dispatchEvent(new Event('cancel'))
    expect(await opened).toBe('cancelled')
  })

  it('ends a request whose cancel was never reported when the next one comes', async () => {
    const first = service.openFile(LIMIT)
    const second = service.openFile(LIMIT)
    choose(new Blob([TEXT]))
    expect(await first).toBe('cancelled')
    expect(await second).toEqual({ text: TEXT })
  })
})
