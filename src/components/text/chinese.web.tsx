import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'

// Given the language itself, react-native-web looks up its direction afresh on every render.
const ChineseText = ({ children, ...props }: TextProps): ReactElement => (
  <Text {...props}>
    <span lang='zh-CN'>{children}</span>
  </Text>
)

export const CHINESE: object = { as: ChineseText }
