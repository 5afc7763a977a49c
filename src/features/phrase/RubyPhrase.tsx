import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import styled, { css } from 'styled-components/native'

import Touchable from '../../components/controls/Touchable'
import { UNPADDED } from '../../components/text/Hanzi'
import { CHINESE } from '../../components/text/chinese'
import { color } from '../../constants/theme'
import { TYPEFACES } from '../../constants/theme/fonts'
import { RADIUS, SIZE, SPACE } from '../../constants/theme/spacings'
import type { Word } from '../../models/words'
import WordPinyin from './WordPinyin'
import type { MeasuredWord, RubySizes } from './rubyMetrics'

const NOTO_LINE = 1.448

type Sized = { $sizes: RubySizes }

const Line = styled.View<Sized>`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: center;
  padding-top: ${({ $sizes }) => $sizes.gap}px;
`

const Target = styled(Touchable)<{ $selected: boolean }>`
  flex-shrink: 1;
  min-width: ${SIZE.leastTarget}px;
  min-height: ${SIZE.leastTarget}px;
  padding: 0 2px;
  border-radius: ${RADIUS.small}px;
  background-color: ${({ theme, $selected }) => ($selected ? theme.colors.highlightSoft : 'transparent')};
`

// The sizes already follow the learner's text size.
const Reading = styled.Text.attrs({ allowFontScaling: false })<Sized>`
  padding: 0 ${SPACE.xxs / 2}px;
  font-family: '${TYPEFACES.regular}';
  font-size: ${({ $sizes }) => $sizes.pinyin}px;
  line-height: ${({ $sizes }) => $sizes.pinyinLine}px;
  text-align: center;
  color: ${color('highlight')};
`

export const heroCharacters = css<Sized>`
  ${UNPADDED}
  font-family: '${TYPEFACES.hanziBold}';
  font-size: ${({ $sizes }) => $sizes.hanzi}px;
  text-align: center;
  color: ${color('text')};
`

/** iOS trims a line that is shorter than the font's own from the top, where the others centre it. */
const dropOnIos = ({ hanzi, hanziLine }: RubySizes): number =>
  Platform.OS === 'ios' ? (NOTO_LINE * hanzi - hanziLine) / 2 : 0

const Characters = styled.Text.attrs({ ...CHINESE, allowFontScaling: false })<Sized>`
  ${heroCharacters}
  line-height: ${({ $sizes }) => $sizes.hanziLine}px;
  top: ${({ $sizes }) => dropOnIos($sizes)}px;
`

const Punctuation = styled(Characters)`
  margin-right: ${({ $sizes }) => -$sizes.hanzi / 2}px;
  pointer-events: none;
`

type RubyPhraseProps = {
  words: Word[]
  lines: MeasuredWord[][]
  sizes: RubySizes
  /** Undefined where a tap does not open a word in place. */
  selected?: Word | null
  onPress: (word: Word) => void
}

/** A phrase with each word's pinyin over it. */
const RubyPhrase = ({ words, lines, sizes, selected, onPress }: RubyPhraseProps): ReactElement => {
  const wordAt = ({ index }: MeasuredWord): (ReactElement | false)[] => {
    const word = words[index] as Word
    const isSelected = word === selected
    return [
      <Target
        key={index}
        $selected={isSelected}
        aria-expanded={selected === undefined ? undefined : isSelected}
        accessibilityLanguage='zh-CN'
        onPress={() => onPress(word)}
      >
        <Reading $sizes={sizes}>
          <WordPinyin word={word} />
        </Reading>
        <Characters $sizes={sizes}>{word.segment}</Characters>
      </Target>,
      word.punctuation !== '' && (
        <Punctuation key={`after-${index}`} aria-hidden $sizes={sizes}>
          {word.hanzi.slice(word.segment.length)}
        </Punctuation>
      ),
    ]
  }
  return (
    <>
      {lines.map(line => (
        <Line key={line[0]?.index} $sizes={sizes}>
          {line.flatMap(wordAt)}
        </Line>
      ))}
    </>
  )
}

export default RubyPhrase
