import { runInThisContext } from 'node:vm'

export const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
]

// Jest gives each file a copy of process.env, which the clock does not read.
const { env } = runInThisContext('process') as NodeJS.Process
const ownZone = env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone

export const setTimeZone = (zone = ownZone): void => {
  env.TZ = zone
}
