import type { Pattern, Phrase } from '../../src/models/course'

const phrasesShowing = ({ id }: Pattern, phrases: Phrase[]): Phrase[] =>
  phrases.filter(phrase => phrase.patterns?.includes(id))

const atOwnLevel = (pattern: Pattern, phrases: Phrase[]): Phrase[] =>
  phrasesShowing(pattern, phrases).filter(({ level }) => level === pattern.level)

const headingOf = (pattern: Pattern, phrases: Phrase[]): string =>
  `${pattern.id} | ${pattern.form} | ${pattern.name} | ` +
  `${atOwnLevel(pattern, phrases).length} in HSK ${pattern.level}, ${phrasesShowing(pattern, phrases).length} in the course`

/** How many of a level's patterns its own phrases show, then a line for each pattern, the unshown ones marked. */
export const levelCoverage = (level: number, patterns: Pattern[], phrases: Phrase[]): string[] => {
  const own = patterns.filter(pattern => pattern.level === level)
  const isShown = (pattern: Pattern): boolean => atOwnLevel(pattern, phrases).length > 0
  return [
    `HSK ${level}: ${own.filter(isShown).length} of ${own.length} patterns are shown by a phrase of the level`,
    ...own.map(pattern => `  ${isShown(pattern) ? '       ' : 'MISSING'} ${headingOf(pattern, phrases)}`),
  ]
}

export const patternSheet = (pattern: Pattern, phrases: Phrase[]): string[] => [
  headingOf(pattern, phrases),
  `    ${pattern.note}`,
  ...phrasesShowing(pattern, phrases).map(({ id, hanzi, english }) => `    ${id} ${hanzi} ${english}`),
]
