import { pinyin } from 'pinyin-pro'

import { runCommand } from '../../command'
import { namedLevel, readLevel } from '../level'

runCommand(([level]) => {
  const disagreements = new Map<string, number[]>()
  readLevel(namedLevel(level)).lines.forEach(({ order, hanzi, words }) => {
    const guesses = pinyin(hanzi, { type: 'array', toneType: 'num', nonZh: 'removed', toneSandhi: false })
    words.forEach(({ segment, reading }) => {
      const guess = guesses.splice(0, segment.length).join(' ').replaceAll('0', '5').replaceAll('ü', 'u:')
      if (guess !== reading.toLowerCase().replace(' r5', ' er2')) {
        const key = `${segment}: ours ${reading}, pinyin-pro ${guess}`
        disagreements.set(key, [...(disagreements.get(key) ?? []), order])
      }
    })
  })
  disagreements.forEach((orders, key) => console.log(`${key}, in ${orders.join(' ')}`))
})
