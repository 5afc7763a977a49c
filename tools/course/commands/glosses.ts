import uniqBy from 'lodash/uniqBy'
import { appendFileSync } from 'node:fs'

import { runCommand } from '../../command'
import { entryFor, loadCedict } from '../cedict'
import { glossKey, glossRow } from '../glossary'
import { courseWithDrafts, glossaryFor, namedLevel, readLevel } from '../level'

const KEPT_GLOSSES = 3
const SHOWN_GLOSSES = 7

runCommand(async ([level]) => {
  const source = namedLevel(level)
  const glossary = glossaryFor(source, courseWithDrafts())
  const uses = readLevel(source).lines.flatMap(line => line.words)
  const cedict = await loadCedict()
  const rows = uniqBy(uses, glossKey)
    .filter(use => !glossary.has(glossKey(use)))
    .map(use => {
      const entry = entryFor(cedict, use.segment, use.reading)
      const glosses = [...new Set(entry?.glosses.flatMap(gloss => gloss.split(/; (?![^(]*\))/)))]
      const row = glossRow(use, entry && { ...entry, glosses: glosses.slice(0, KEPT_GLOSSES) })
      const others = glosses.slice(KEPT_GLOSSES, SHOWN_GLOSSES).join(' / ')
      console.log(others ? `${row}    (also: ${others})` : row)
      return `${row}\n`
    })
  appendFileSync(source.glossesPath, rows.join(''))
  console.log(`${source.glossesPath}: ${rows.length} rows added. Put the sense in use first in each.`)
})
