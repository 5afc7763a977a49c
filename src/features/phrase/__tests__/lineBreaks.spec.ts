import sumBy from 'lodash/sumBy'

import { type WrittenWord, writtenWords } from '../../../models/words'
import { phrases } from '../../../testing/course'
import { breakLines, endsClause } from '../lineBreaks'

const widthOf = (word: WrittenWord) => word.hanzi.length * 32

describe.each([200, 290, 330, 600])('lines %i points wide', room => {
  const broken = phrases.map(phrase => ({ phrase, lines: breakLines(writtenWords(phrase), widthOf, room) }))

  it('hold every phrase whole, fit, and never open with a particle or end with 没', () => {
    const faulty = broken.filter(
      ({ phrase, lines }) =>
        lines.flatMap(line => line.map(word => word.hanzi)).join('') !== phrase.hanzi ||
        lines.some(line => sumBy(line, widthOf) > room) ||
        lines.some(line => line.at(-1)?.hanzi === '没') ||
        lines.slice(1).some(([first]) => /^[吗了的]$/.test(first?.segment ?? '')),
    )
    expect(faulty.map(({ phrase }) => phrase.hanzi)).toEqual([])
  })

  it('break only at punctuation where every clause fits', () => {
    const faulty = broken.filter(
      ({ phrase, lines }) =>
        phrase.hanzi.split(/(?<=[，。？！、：；])/).every(clause => clause.length * 32 <= room) &&
        !lines.every(line => endsClause(line.at(-1) as WrittenWord)),
    )
    expect(faulty.map(({ phrase }) => phrase.hanzi)).toEqual([])
  })
})
