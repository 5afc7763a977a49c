import { playClip, stopClip } from '../audio.web'
import { LOAD_TIMEOUT_MS } from '../audioChannel'

const createElement = (src: string) => {
  const listeners = new Map<string, () => void>()
  const element = {
    src,
    paused: true,
    start: (): void => undefined,
    refuse: (_error: { name: string }): void => undefined,
    emit: (event: string) => listeners.get(event)?.(),
    addEventListener: (event: string, listener: () => void) => listeners.set(event, listener),
    play: () =>
      new Promise<void>((resolve, reject) => {
        Object.assign(element, { paused: false, start: resolve, refuse: reject })
      }),
    pause: () => {
      element.paused = true
      element.refuse({ name: 'AbortError' })
    },
    removeAttribute: (name: string) => {
      Object.assign(element, { [name]: '' })
    },
    load: jest.fn(),
  }
  return element
}

describe('audio in a browser', () => {
  const onFailure = jest.fn()
  const Audio = jest.fn(createElement)
  const released = { paused: true, src: '' }

  const play = (file: string, speed?: number): ReturnType<typeof createElement> => {
    playClip(file, onFailure, speed)
    return Audio.mock.results.at(-1)?.value
  }
  const outwaitTimeout = (): Promise<void> => jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS)

  beforeEach(() => {
    jest.useFakeTimers()
    onFailure.mockReset()
    Object.assign(globalThis, { Audio })
  })

  afterEach(() => {
    stopClip()
    jest.useRealTimers()
  })

  it('plays a clip to its end, and releases it', async () => {
    const element = play('a.mp3')
    element.start()
    await outwaitTimeout()
    expect(element).toMatchObject({ paused: false, src: 'audio/a.mp3' })
    element.emit('ended')
    expect(element).toMatchObject(released)
    expect(onFailure).not.toHaveBeenCalled()
  })

  it('plays slowly with the pitch kept, and then normally again', () => {
    expect(play('a.mp3', 0.7)).toMatchObject({ playbackRate: 0.7, defaultPlaybackRate: 0.7, preservesPitch: true })
    expect(play('a.mp3')).toMatchObject({ playbackRate: 1, defaultPlaybackRate: 1 })
  })

  it('replaces a loading clip, and ignores what becomes of it', async () => {
    const first = play('a.mp3')
    const second = play('b.mp3')
    second.start()
    first.emit('error')
    await outwaitTimeout()
    expect(first).toMatchObject(released)
    expect(second.paused).toBe(false)
    expect(onFailure).not.toHaveBeenCalled()
  })

  it.each(['NotAllowedError', 'AbortError'])('does not count %s as a failure', async name => {
    const element = play('a.mp3')
    element.refuse({ name })
    await outwaitTimeout()
    expect(element).toMatchObject(released)
    expect(onFailure).not.toHaveBeenCalled()
  })

  it('reports a missing file once, though the browser says it twice', async () => {
    const element = play('a.mp3')
    element.refuse({ name: 'NotSupportedError' })
    element.emit('error')
    await outwaitTimeout()
    expect(onFailure).toHaveBeenCalledTimes(1)
  })

  it('gives up on a load that hangs', async () => {
    const element = play('a.mp3')
    await outwaitTimeout()
    expect(element).toMatchObject(released)
    expect(onFailure).toHaveBeenCalledTimes(1)
  })
})
