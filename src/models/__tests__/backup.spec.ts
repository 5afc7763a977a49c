import fc from 'fast-check'

import { phrases } from '../../testing/course'
import { DAY, attemptsOf, dataOf, recordOf, veteran } from '../../testing/learners'
import { readBackup, writeBackup } from '../backup'
import { dayLogOf, entriesOf } from '../learnerData'
import { mergeData } from '../merge'
import { DEFAULT_SETTINGS } from '../settings'

const NOW = Date.parse('2027-01-06T12:00:00Z')
const savedAt = new Date(NOW).toISOString()
const settings = { ...DEFAULT_SETTINGS, lastBackupAt: savedAt }
const { generation, ...data } = dataOf({ ...veteran(phrases.slice(0, 60), 3, NOW), settings })
const file = writeBackup({ savedAt, data })
const indented = JSON.stringify(JSON.parse(file), null, 2)

describe('a backup file', () => {
  it("uses the spec's field names", () => {
    const { progress, attempts } = JSON.parse(file)
    expect(Object.keys(progress[0]).join()).toBe('phraseId,box,dueAt,seenCount,correctCount,wrongCount,lastSeenAt')
    expect(Object.keys(attempts[0].answers[0]).join()).toBe('phraseId,type,options,chosenIndex,correctIndex')
  })

  it.each([
    ['as saved', file],
    ['re-indented', indented],
    ['with a BOM, CRLF and blank lines', `\uFEFF\r\n${indented.replaceAll('\n', '\r\n\r\n')}\r\n`],
  ])('reads the same %s', (_, text) => {
    expect(readBackup(text)).toEqual({ savedAt, data })
  })

  it.each([
    ['notBackup', ''],
    ['notBackup', 'hello'],
    ['notBackup', '{"name":"another app","version":1}'],
    ['notBackup', '[1]'],
    ['notUtf8', Buffer.from(file, 'utf16le').toString()],
    ['newer', file.replace('"version":1', '"version":2')],
    ['damaged', file.replace('"box":1', '"box":9')],
    ['damaged', file.replace('"setAside":{}', '"setAside":{"row":"{x",}')],
    ['damaged', file.replace('"rounds"', '"round"')],
    ['damaged', file.replace(',"progress"', '"progress"')],
  ])('is refused as %s', (fault, text) => {
    expect(readBackup(text)).toBe(fault)
  })

  it('is known to be cut short wherever it is cut, once it has named the app', () => {
    fc.assert(
      fc.property(fc.integer({ min: 40, max: file.length - 1 }), length => {
        expect(readBackup(file.slice(0, length))).toBe('cutShort')
      }),
    )
  })
})

describe('merging', () => {
  const side = fc
    .record({
      records: fc.uniqueArray(fc.tuple(fc.nat(5), fc.nat(3), fc.nat(3)), { selector: ([index]) => index }),
      days: fc.array(fc.nat(9), { maxLength: 4 }),
      quizzes: fc.nat(4),
      haptics: fc.boolean(),
    })
    .map(({ records, days, quizzes, haptics }) =>
      dataOf({
        records: records.map(([index, wrong, late]) => recordOf(phrases[index]?.id ?? '', 2, NOW + late * DAY, wrong)),
        days: dayLogOf(
          days.map((answers, day) => ({ day: `2027-01-0${day + 1}`, answers, correct: 0, newPhrases: 0 })),
        ),
        attempts: attemptsOf(phrases, quizzes, NOW),
        settings: { ...DEFAULT_SETTINGS, haptics },
      }),
    )

  it('keeps the record with more answers, then the later, and everything else once', () => {
    fc.assert(
      fc.property(side, side, (own, other) => {
        const merged = mergeData(own, other)
        const total = (of: typeof own) => entriesOf(of.progress).reduce((sum, record) => sum + record.seenCount, 0)
        ;[own, other].forEach(({ progress, days }) => {
          entriesOf(progress).forEach(({ phraseId, seenCount, lastSeenAt }) => {
            const kept = merged.progress['1-1']?.[phraseId]
            expect(`${kept?.seenCount} ${kept?.lastSeenAt}` >= `${seenCount} ${lastSeenAt}`).toBe(true)
          })
          entriesOf(days).forEach(({ day, answers }) =>
            expect(merged.days['2027-01']?.[day]?.answers).toBeGreaterThanOrEqual(answers),
          )
        })
        expect(merged.attempts).toHaveLength(Math.max(own.attempts.length, other.attempts.length))
        expect(merged.settings).toEqual((total(other) > total(own) ? other : own).settings)
        expect(mergeData(merged, other)).toEqual(merged)
      }),
      { numRuns: 300 },
    )
  })
})
