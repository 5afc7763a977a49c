import { runCommand } from '../../command'
import { courseWithDrafts, namedLevel } from '../level'
import { buildLevels } from '../pack'
import { thirdToneRuns } from '../thirdTones'

runCommand(([level]) => {
  const { phrases, patterns, dictionary } = buildLevels(courseWithDrafts(), [namedLevel(level)])
  const entries = phrases.map(phrase => {
    const { order, hanzi, pinyin, english, segments, senses } = phrase
    const glosses = segments.map((segment, index) => `${segment}=${dictionary[senses[index] ?? -1]?.glosses[0] ?? '-'}`)
    const lines = [
      `${order} ${hanzi} ${pinyin} ${english}`,
      glosses.join(' · '),
      ...patterns.filter(({ id }) => phrase.patterns?.includes(id)).map(({ id, form }) => `pattern ${id}: ${form}`),
      ...thirdToneRuns(phrase).map(run => `said: ${run}`),
    ]
    return lines.join('\n    ')
  })
  console.log(entries.join('\n'))
})
