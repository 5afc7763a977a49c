import { execFileSync } from 'node:child_process'
import { mkdirSync, rmSync } from 'node:fs'

import type { PhonePlatform } from './paths'
import { runReactNative } from './reactNativeCli'

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}

const findHermesc = (): string => {
  const binary = HERMESC_BY_HOST[process.platform]
  if (binary === undefined) {
    throw new Error(`hermes-compiler has no hermesc for ${process.platform}`)
  }
  return `node_modules/hermes-compiler/hermesc/${binary}`
}

/** Bundles and compiles as Gradle and Xcode do for a release, and returns the paths of the results. */
export const buildReleaseBundle = (platform: PhonePlatform, entry: string): { script: string; bytecode: string } => {
  const folder = `build/${platform}`
  const script = `${folder}/index.js`
  const bytecode = `${folder}/index.hbc`
  rmSync(folder, { recursive: true, force: true })
  mkdirSync(folder, { recursive: true })

  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${entry}`,
    `--bundle-output=${script}`,
    `--assets-dest=${folder}`,
  )
  execFileSync(findHermesc(), ['-emit-binary', '-O', '-w', '-out', bytecode, script], { stdio: 'pipe' })
  return { script, bytecode }
}
