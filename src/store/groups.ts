import type { Groups } from '../models/learnerData'

const without = <Value>(values: Record<string, Value>, key: string): Record<string, Value> => {
  const { [key]: removed, ...others } = values
  return others
}

/** Sets or removes one entry, and drops a group that it empties. Plain copies: Immer would walk every group. */
export const withEntry = <Entry>(
  groups: Groups<Entry>,
  name: string,
  key: string,
  entry: Entry | undefined,
): Groups<Entry> => {
  const group = entry ? { ...groups[name], [key]: entry } : without(groups[name] ?? {}, key)
  return Object.keys(group).length > 0 ? { ...groups, [name]: group } : without(groups, name)
}
