// A stand-in for react-native-sound 0.13, written from its source. Tests watch and steer it through `speaker`.
import { Platform } from 'react-native'

import { systemVolume } from './fakeVolume'

/** Android runs out of players somewhere above this number. */
const MAX_PLAYERS = 10

type LoadOutcome = 'load' | 'fail' | 'hang'
type Playback = { file: string; speed: number; onEnd?: (success: boolean) => void }

const freshState = () => ({
  outcome: 'load' as LoadOutcome,
  paths: [] as string[],
  played: [] as Playback[],
  held: new Set<object>(),
  playing: new Map<object, Playback>(),
  hungLoads: [] as (() => void)[],
})

let state = freshState()
let category: string | null = null

export default class Sound {
  static MAIN_BUNDLE = '/bundle/ChinesePhraseLearning.app'

  private loaded = false

  private speed = 1

  private readonly file: string

  constructor(file: string, base: string, onLoad: (error: object | null) => void) {
    this.file = file
    const { outcome, paths, held, hungLoads } = state
    paths.push(`${base}/${file}`)

    // Native callbacks never arrive in the same turn.
    if (outcome === 'fail' || held.size >= MAX_PLAYERS) {
      void Promise.resolve().then(() => onLoad({ code: -1, message: 'resource not found' }))
      return
    }
    held.add(this)
    const finishLoad = (): void => {
      this.loaded = true
      onLoad(null)
    }
    if (outcome === 'hang') {
      hungLoads.push(finishLoad)
    } else {
      void Promise.resolve().then(finishLoad)
    }
  }

  static setCategory(name: string): void {
    category = name
  }

  play(onEnd?: (success: boolean) => void): this {
    if (!this.loaded) {
      onEnd?.(false)
    } else if (Platform.OS === 'ios' || !state.playing.has(this)) {
      // Android returns early from a player that is playing, and drops the callback.
      this.start(onEnd)
    }
    return this
  }

  /** This does nothing during loading. Android applies it by starting the player; iOS keeps it for the next start. */
  setSpeed(speed: number): this {
    if (this.loaded) {
      this.speed = speed
      const playback = state.playing.get(this)
      if (Platform.OS === 'android') {
        if (playback) {
          playback.speed = speed
        } else {
          this.start()
        }
      }
    }
    return this
  }

  getSystemVolume(onVolume: (volume: number) => void): this {
    void Promise.resolve().then(() => onVolume(systemVolume()))
    return this
  }

  /** As in the library, this does nothing during loading, and a released clip never reports its end. */
  release(): this {
    if (this.loaded) {
      this.loaded = false
      state.held.delete(this)
      state.playing.delete(this)
    }
    return this
  }

  private start(onEnd?: Playback['onEnd']): void {
    // A player from before a reset is not held, and stays out of the next test.
    if (state.held.has(this)) {
      const playback = { file: this.file, speed: this.speed, onEnd }
      state.played.push(playback)
      state.playing.set(this, playback)
    }
  }
}

export const speaker = {
  /** The files that started to play, in order. */
  get played(): string[] {
    return state.played.map(playback => playback.file)
  },
  /** The speed of each entry of `played`. On iOS it is the speed at which the clip began. */
  get speeds(): number[] {
    return state.played.map(playback => playback.speed)
  },
  /** The file that is playing now. Overlapping files are joined by " + ", so that they match no single name. */
  get playing(): string | null {
    return [...state.playing.values()].map(playback => playback.file).join(' + ') || null
  },
  /** The number of players that are loading or loaded, and not released. */
  get held(): number {
    return state.held.size
  },
  /** The full path of every load, in order. */
  get paths(): string[] {
    return [...state.paths]
  },
  /** The audio category. It is set on import, so a reset keeps it. */
  get category(): string | null {
    return category
  },
  /** Decides what becomes of loads from now on. */
  setLoadOutcome: (outcome: LoadOutcome): void => {
    state.outcome = outcome
  },
  finishHungLoads: (): void => state.hungLoads.splice(0).forEach(finishLoad => finishLoad()),
  /** A clip plays until this is called or its player is released. Android reports an error as a success. */
  finishPlaying: (success = true): void => {
    const playbacks = [...state.playing.values()]
    state.playing.clear()
    playbacks.forEach(playback => playback.onEnd?.(success || Platform.OS === 'android'))
  },
  reset: (): void => {
    state = freshState()
  },
}
