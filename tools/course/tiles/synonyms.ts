import type { Lexicon } from './lexicon'

/** Characters that the English cannot tell apart, whatever their glosses say. */
const INTERCHANGEABLE = (
  '他她它 的得地 你您 二两俩 我咱 儿里 边面 块元 号日天 不没别 能会可 想要 吗吧呢啊呀 很真太挺好 和跟与同 也还又再 ' +
  '次遍回趟 个位名 看见读 说讲谈 做作干办 买购 给送 疼痛 楼层 但可却 被让叫 把将 向往朝 从自 到去 周星 完好 住待'
).split(' ')

export const overlap = (few: Iterable<string>, many: Set<string>): boolean => [...few].some(item => many.has(item))

export const areInterchangeable = (a: string, b: string): boolean =>
  INTERCHANGEABLE.some(group => group.includes(a) && group.includes(b))

/** Errs towards yes: one English word in common, in any sense of either, is enough. */
export const mayMean = (character: string, word: string, { meaningsOf }: Lexicon): boolean =>
  areInterchangeable(character, word) || overlap(meaningsOf(character), meaningsOf(word))
