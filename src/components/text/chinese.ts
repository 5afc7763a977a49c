/** Props that tell a screen reader that a styled text is Chinese. */
export const CHINESE: object = { accessibilityLanguage: 'zh-CN' }
