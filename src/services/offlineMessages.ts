import type { OfflineStatus } from './offlineStatus'

// A page can meet the worker of another version, so these may grow but not change.

/** What a page asks of a service worker: to complete the copy, or to replace the version in use. */
export type WorkerRequest = 'complete' | 'takeOver'

/** What the worker answers to `complete`, once for each whole percent. */
export type CopyReport = Required<Pick<OfflineStatus, 'copy' | 'percent'>>
