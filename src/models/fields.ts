import * as v from 'valibot'

export const isCount = (value: unknown): boolean => Number.isInteger(value) && (value as number) >= 0

// Plain checks, not pipes: they run on every saved value at each start.
export const count = v.custom<number>(isCount)

export const isoTime = v.custom<string>(
  value => typeof value === 'string' && value.charAt(4) === '-' && !Number.isNaN(Date.parse(value)),
)
