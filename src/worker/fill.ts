import { download, isClip } from './download'
import { type AppFile, CACHE_NAME, FILES, bytesOf, keyOf, missingFiles } from './files'
import { checkRoom, isLackOfRoom } from './room'

/** Of a browser's six connections to a host, this leaves two for the clip that the learner is waiting for. */
const LANES = 4
const ALMOST = 99

const isPage = ({ url }: AppFile): boolean => url === 'index.html'

/** The page follows all that it loads, so that a saved page always starts. The clips follow in the course's order. */
const inStages = (files: AppFile[]): AppFile[][] => [
  files.filter(file => !isPage(file) && !isClip(file)),
  files.filter(isPage),
  files.filter(isClip),
]

/** A lane stops at its first failure. So one bad file holds back no other, and a lost network stops them all. */
const inLanes = async (files: AppFile[], save: (file: AppFile) => Promise<void>): Promise<void> => {
  const queue = [...files]
  const lane = async (): Promise<void> => {
    const file = queue.shift()
    return file && save(file).then(lane)
  }
  const outcomes = await Promise.allSettled(Array.from({ length: LANES }, lane))
  const errors = outcomes.flatMap((outcome): unknown[] => (outcome.status === 'rejected' ? [outcome.reason] : []))
  if (errors.length > 0) {
    throw errors.find(isLackOfRoom) ?? errors[0]
  }
}

const TOTAL_BYTES = bytesOf(FILES)

/** How much of an unfinished copy is there. */
export const percentWithout = (missingBytes: number): number =>
  Math.min(ALMOST, Math.floor(100 * (1 - missingBytes / TOTAL_BYTES)))

/** Saves the given files, and resolves only if the copy is then whole. */
export const fill = async (missing: AppFile[], onProgress?: (percent: number) => void): Promise<void> => {
  if (missing.length === 0) {
    return
  }
  const cache = await caches.open(CACHE_NAME)
  let bytesLeft = bytesOf(missing)
  let room: Promise<void> | undefined

  const save = async (file: AppFile): Promise<void> => {
    const response = await download(file)
    // Only once a file has come, so that a try with no network writes nothing.
    room ??= checkRoom(cache, bytesLeft)
    await room
    await cache.put(keyOf(file), response)
    bytesLeft -= file.bytes
    onProgress?.(percentWithout(bytesLeft))
  }

  await inStages(missing).reduce((before, stage) => before.then(() => inLanes(stage, save)), Promise.resolve())
  if ((await missingFiles()).length > 0) {
    throw new Error('The cache was cleared while it was being filled')
  }
}
