import { execFileSync } from 'node:child_process'

/** Runs `react-native` and returns what it printed. A failure throws, with the command's errors as its message. */
export const runReactNative = (...args: string[]): string =>
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], { encoding: 'utf8', stdio: 'pipe' })
