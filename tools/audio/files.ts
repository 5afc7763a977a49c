import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'

export const sha256Of = (data: Uint8Array | string): string => createHash('sha256').update(data).digest('hex')

export const readIfPresent = (path: string): Buffer | null => (existsSync(path) ? readFileSync(path) : null)

/** A failure leaves the old file as it was. */
export const writeWhole = (path: string, data: Uint8Array | string): void => {
  const partial = `${path}.${process.pid}.partial`
  mkdirSync(dirname(path), { recursive: true })
  try {
    writeFileSync(partial, data)
    renameSync(partial, path)
  } finally {
    rmSync(partial, { force: true })
  }
}
