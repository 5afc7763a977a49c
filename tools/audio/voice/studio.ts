/* eslint import-x/no-unresolved: off -- the root install lacks these packages; `tsc -p tools/audio` checks them */
import { join } from 'node:path'
import { pool } from 'workerpool'

import type { Studio } from '../clips/update'
import { checkFfmpeg } from './ffmpeg'
import { MODEL_FILES, ensureFile } from './modelFiles'

/** Records on up to `jobs` processes, each with its own copy of the model. */
export const openStudio = async (jobs: number): Promise<Studio> => {
  checkFfmpeg()
  for (const file of Object.values(MODEL_FILES)) {
    await ensureFile(file)
  }
  const workers = pool(join(__dirname, 'worker.ts'), {
    workerType: 'process',
    maxWorkers: jobs,
    forkOpts: { execArgv: process.execArgv },
  })
  return {
    record: async script => Buffer.from((await workers.exec('record', [script])) as string, 'base64'),
    close: async () => {
      await workers.terminate(true)
    },
  }
}
