import { runCommand } from '../../command'
import { loadCedict } from '../cedict'

runCommand(async words => {
  const cedict = await loadCedict()
  words.flatMap(cedict).forEach(({ simplified, pinyinNumbered, traditional, glosses }) => {
    console.log([simplified, pinyinNumbered, traditional, glosses.join(' / ')].join(' | '))
  })
})
