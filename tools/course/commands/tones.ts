import { runCommand } from '../../command'
import { courseWithDrafts, namedLevel } from '../level'
import { buildLevels } from '../pack'
import { thirdToneRuns } from '../thirdTones'

runCommand(named => {
  const course = courseWithDrafts()
  const { phrases } = buildLevels(course, named.length > 0 ? named.map(namedLevel) : course.levels)
  const runs = phrases.flatMap(phrase => thirdToneRuns(phrase).map(run => `${phrase.id} ${phrase.hanzi} ${run}`))
  console.log([...runs, `${runs.length} runs of three or more third tones`].join('\n'))
})
