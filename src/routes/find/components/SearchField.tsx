import Search from 'lucide-static/icons/search.svg'
import Cross from 'lucide-static/icons/x.svg'
import { type ReactElement, useRef } from 'react'
import { Platform, TextInput } from 'react-native'
import styled, { useTheme } from 'styled-components/native'

import IconButton from '../../../components/controls/IconButton'
import Icon from '../../../components/text/Icon'
import { color } from '../../../constants/theme'
import { TEXT_SIZES, TYPEFACES } from '../../../constants/theme/fonts'
import { RADIUS, SIZE, SPACE } from '../../../constants/theme/spacings'
import { TEXT_SCALE } from '../../../constants/theme/textScale'
import { labels } from '../../../constants/wording'
import { LONGEST_QUERY } from '../rules/query'

// Our Chinese font holds only the course's characters. A phone falls back to its own by itself; a browser is told to.
const FONT = {
  fontFamily: Platform.select({
    web: `${TYPEFACES.regular}, ${TYPEFACES.hanzi}, sans-serif`,
    default: TYPEFACES.regular,
  }),
}

const Frame = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  margin: ${SPACE.xxs}px ${SPACE.sm}px ${SPACE.xxs}px 0;
  border-radius: ${RADIUS.small}px;
  background-color: ${color('card')};
`

const Field = styled(TextInput)`
  flex: 1;
  min-width: 0;
  min-height: ${SIZE.target}px;
  padding: 0 ${SPACE.sm}px;
  border-radius: ${RADIUS.small}px;
  outline-style: solid;
  outline-width: 0;
  font-size: ${TEXT_SIZES.body * TEXT_SCALE}px;
  color: ${color('text')};
`

const End = styled.View`
  width: ${SIZE.target}px;
  align-items: center;
`

/** Holds its own text, as setting it from outside would interrupt an input method that is composing. */
const SearchField = ({ isEmpty, onChange }: { isEmpty: boolean; onChange: (text: string) => void }): ReactElement => {
  const field = useRef<TextInput>(null)
  const clear = (): void => {
    field.current?.clear()
    field.current?.focus()
    onChange('')
  }
  return (
    <Frame>
      <Field
        ref={field}
        autoFocus
        role='searchbox'
        aria-label={labels.find.title}
        placeholder={labels.find.field}
        placeholderTextColor={useTheme().colors.textMuted}
        maxLength={LONGEST_QUERY}
        autoCapitalize='none'
        autoComplete='off'
        spellCheck={false}
        // Android would also turn off the suggestions that Chinese input needs.
        autoCorrect={Platform.OS === 'android' ? undefined : false}
        enterKeyHint='search'
        disableFullscreenUI
        style={FONT}
        onChangeText={onChange}
      />
      <End>
        {isEmpty ? (
          <Icon drawing={Search} color='textMuted' />
        ) : (
          <IconButton drawing={Cross} label={labels.find.clear} color='textMuted' onPress={clear} />
        )}
      </End>
    </Frame>
  )
}

export default SearchField
