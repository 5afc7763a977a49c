import { name } from '../../app.json'

export const PLATFORMS = ['android', 'ios'] as const
export type PhonePlatform = (typeof PLATFORMS)[number]

export const ANDROID_MAIN = 'android/app/src/main'
export const ANDROID_RES = `${ANDROID_MAIN}/res`
export const IOS_APP = `ios/${name}`
export const IOS_CATALOG = `${IOS_APP}/Images.xcassets`
export const MARK_PATH = 'assets/images/mark.svg'
