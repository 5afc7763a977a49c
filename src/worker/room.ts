/** What the copy must leave free for the learner's progress. */
const RESERVE_BYTES = 8_000_000
const TRIAL_KEY = 'room'

export const isLackOfRoom = (error: unknown): boolean =>
  error instanceof DOMException && error.name === 'QuotaExceededError'

/**
 * Rejects unless this much fits beside the reserve, so that a copy that cannot fit never fills the storage.
 * It tries a write, because Chromium's `storage.estimate()` reports 10 GB whatever the quota is.
 */
export const checkRoom = async (cache: Cache, bytes: number): Promise<void> => {
  // A worker that was ended during a trial leaves it behind.
  await cache.delete(TRIAL_KEY)
  await cache.put(TRIAL_KEY, new Response(new Uint8Array(bytes + RESERVE_BYTES)))
  await cache.delete(TRIAL_KEY)
}
