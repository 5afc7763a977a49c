import { runCommand } from '../../command'
import { levelsWithDrafts, namedLevel } from '../level'
import { buildPack } from '../pack'

runCommand(([level]) => {
  const { phrases, dictionary } = buildPack(levelsWithDrafts(), [namedLevel(level)])
  phrases.forEach(({ order, hanzi, pinyin, english, segments, senses }) => {
    const glosses = segments.map((segment, index) => `${segment}=${dictionary[senses[index] ?? -1]?.glosses[0] ?? '-'}`)
    console.log(`${order} ${hanzi} ${pinyin} ${english}\n    ${glosses.join(' · ')}`)
  })
})
