import { join, resolve } from 'node:path'

const ROOT = resolve(__dirname, '../..')

export const PACK = join(ROOT, 'assets/content/pack.json')
export const CLIPS = join(ROOT, 'assets/bundled/audio')
export const MODEL_CACHE = join(__dirname, '.cache/model')
export const CLIP_CACHE = join(__dirname, '.cache/clips')
export const VOICE = join(__dirname, 'node_modules/kokoro-js/voices/zf_xiaobei.bin')

/** Never inside the folder, since all that is in the app's ships with it. */
export const manifestFor = (folder: string): string =>
  resolve(folder) === CLIPS ? join(__dirname, 'manifest.json') : `${resolve(folder)}.manifest.json`
