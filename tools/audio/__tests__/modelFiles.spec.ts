import { existsSync, readFileSync, writeFileSync } from 'node:fs'

import { sha256Of } from '../files'
import { ensureFile } from '../voice/modelFiles'
import { scratchFolder } from './helpers'

const at = scratchFolder()
const model = () => ({ path: at('model.onnx'), sha256: sha256Of('weights'), url: 'https://models.invalid/model.onnx' })
const serve = (body: string, status = 200) =>
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { status }))

describe('a model file', () => {
  beforeEach(() => jest.spyOn(console, 'log').mockImplementation())
  afterEach(() => jest.restoreAllMocks())

  it('is downloaded once', async () => {
    const download = serve('weights')
    await ensureFile(model())
    await ensureFile(model())
    expect(readFileSync(model().path, 'utf8')).toBe('weights')
    expect(download).toHaveBeenCalledTimes(1)
  })

  it('is refused when altered on disk', async () => {
    writeFileSync(model().path, 'other weights')
    await expect(ensureFile(model())).rejects.toThrow(/model\.onnx has been altered.*Delete it/)
  })

  it.each([
    ['other weights', 200, /has been altered/],
    ['', 404, /is missing.*HTTP 404/],
  ])('is not kept when the server answers "%s" with %i', async (body, status, message) => {
    serve(body, status)
    await expect(ensureFile(model())).rejects.toThrow(message)
    expect(existsSync(model().path)).toBe(false)
  })

  it('asks for an install when it comes in a package', async () => {
    await expect(ensureFile({ ...model(), url: undefined })).rejects.toThrow(/is missing.*npm ci/)
  })
})
