import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { sha256Of, writeWhole } from '../files'
import { MODEL_CACHE, VOICE } from '../paths'
import { RECIPE } from '../recipe'

type ModelFile = { path: string; sha256: string; url?: string }

const REPOSITORY = 'https://huggingface.co/onnx-community/Kokoro-82M-v1.0-ONNX/resolve/main'

export const MODEL_FILES = {
  model: { path: join(MODEL_CACHE, 'model.onnx'), sha256: RECIPE.sha256.model, url: `${REPOSITORY}/onnx/model.onnx` },
  tokenizer: {
    path: join(MODEL_CACHE, 'tokenizer.json'),
    sha256: RECIPE.sha256.tokenizer,
    url: `${REPOSITORY}/tokenizer.json`,
  },
  voice: { path: VOICE, sha256: RECIPE.sha256.voice },
} satisfies Record<string, ModelFile>

const download = async (url: string, path: string): Promise<Uint8Array> => {
  console.log(`Downloading ${url}`)
  try {
    const response = await fetch(url)
    if (!response.ok) {
      throw new Error(`HTTP ${response.status}`)
    }
    return new Uint8Array(await response.arrayBuffer())
  } catch (error) {
    throw new Error(`${path} is missing, and ${url} could not be downloaded (${String(error)}).`, { cause: error })
  }
}

/** Downloads the file if it is missing, and refuses any but the pinned one. */
export const ensureFile = async ({ path, sha256, url }: ModelFile): Promise<void> => {
  const remedy = url ? 'Delete it to download it again.' : 'Run: npm ci --prefix tools/audio'
  if (existsSync(path)) {
    if (sha256Of(readFileSync(path)) !== sha256) {
      throw new Error(`${path} has been altered: its SHA-256 is not ${sha256}. ${remedy}`)
    }
    return
  }
  if (!url) {
    throw new Error(`${path} is missing. ${remedy}`)
  }
  const bytes = await download(url, path)
  if (sha256Of(bytes) !== sha256) {
    throw new Error(`${url} has been altered: its SHA-256 is not ${sha256}.`)
  }
  writeWhole(path, bytes)
}
