import labels from './labels.json'

export { labels }

/** Fills `{name}` with a value, and `{count|day|days}` with the form that fits it. */
export const formatLabel = (label: string, values: Record<string, string | number>): string =>
  label.replace(/\{(\w+)(?:\|([^|}]*)\|([^}]*))?\}/g, (_, name: string, one?: string, other?: string) => {
    const form = values[name] === 1 ? one : other
    return form ?? String(values[name])
  })

/** "3/20 mastered · 12 learning", from the parts that apply. */
export const joinLabels = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ')
