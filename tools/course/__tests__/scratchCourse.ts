import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'

import { type CourseSource, findCourse } from '../level'

/** Returns the way to write a course of these files, by their paths under content/, to a folder of its own. */
export const scratchCourse = (): ((files: Record<string, string | Buffer>) => CourseSource) => {
  const root = mkdtempSync(join(tmpdir(), 'course-'))
  afterAll(() => rmSync(root, { recursive: true }))
  return files => {
    const folder = mkdtempSync(join(root, 'content-'))
    Object.entries(files).forEach(([path, text]) => {
      mkdirSync(dirname(join(folder, path)), { recursive: true })
      writeFileSync(join(folder, path), text)
    })
    return findCourse(folder)
  }
}
