import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, dirname, join } from 'node:path'

import { ANDROID_MAIN, IOS_APP, PLATFORMS } from '../paths'
import { permissionsOf } from '../permissions'
import { runReactNative } from '../reactNativeCli'

type Linking = { android: { sourceDir: string } | null; ios: { podspecPath: string } | null }

/** Each native library, with the name of its generated code. The volume manager predates codegen. */
const LIBRARIES = {
  '@react-native-async-storage/async-storage': 'rnasyncstorage',
  '@react-native-documents/picker': 'rndocumentpickerCGen',
  'react-native-file-access': 'FileAccessSpec',
  'react-native-gesture-handler': 'rngesturehandler_codegen',
  'react-native-get-random-values': 'RNGetRandomValuesSpec',
  'react-native-safe-area-context': 'safeareacontext',
  'react-native-screens': 'rnscreens',
  'react-native-sound': 'RNSoundSpec',
  'react-native-svg': 'rnsvg',
  'react-native-volume-manager': null,
}

/** Calls for which Apple asks a reason in the privacy manifest, by category. */
const CALLS_NEEDING_A_REASON = {
  ActiveKeyboards: /activeInputModes/,
  DiskSpace: /systemFreeSize|systemSize|volume\w+Capacity|\bf?statv?fs\(/i,
  FileTimestamp: /(creation|modification)Date|getattrlist/i,
  SystemBootTime: /systemUptime|mach_absolute_time/,
  UserDefaults: /UserDefaults/,
}

const iosSourceOf = (podspec: string): string =>
  readdirSync(dirname(podspec), { recursive: true, encoding: 'utf8' })
    .filter(path => /^(ios|apple)\b.+\.(m|mm|swift)$/.test(path))
    .map(path => readFileSync(join(dirname(podspec), path), 'utf8'))
    .join('\n')

describe('the native libraries', () => {
  let linked: [string, { platforms: Linking }][]
  let output: string

  beforeAll(() => {
    linked = Object.entries(JSON.parse(runReactNative('config')).dependencies)
    output = mkdtempSync(join(tmpdir(), 'codegen-'))
  })

  afterAll(() => rmSync(output, { recursive: true }))

  // `react-native config` succeeds even when a library is missing.
  it.each(PLATFORMS)('are all autolinked on %s, with no others', platform => {
    const names = linked.filter(([, library]) => library.platforms[platform]).map(([name]) => name)
    expect(names.sort()).toEqual(Object.keys(LIBRARIES))
  })

  it('add no permission to the Android release', () => {
    const projects = linked.map(([, library]) => library.platforms.android?.sourceDir)
    const manifests = [...projects, 'node_modules/react-native/ReactAndroid'].flatMap(project =>
      readdirSync(`${project}/src/main`)
        .filter(file => file.startsWith('AndroidManifest'))
        .map(file => `${project}/src/main/${file}`),
    )
    expect(manifests.length).toBeGreaterThan(projects.length)
    expect(permissionsOf(manifests)).toEqual(['android.permission.ACCESS_NETWORK_STATE'])
    expect(permissionsOf([`${ANDROID_MAIN}/AndroidManifest.xml`, ...manifests])).toEqual(['android.permission.VIBRATE'])
  })

  it("have file-access's flag set in the Podfile before its podspec is read", () => {
    const podspec = readFileSync('node_modules/react-native-file-access/ReactNativeFileAccess.podspec', 'utf8')
    expect(podspec).toMatch(/defined\?\(\$RNFANoPrivacyAPI\).+-DNO_PRIVACY_API/s)
    expect(readFileSync('ios/Podfile', 'utf8')).toMatch(/^\$RNFANoPrivacyAPI = true$.+use_native_modules!/ms)
  })

  it('make no call on iOS that the privacy manifest lacks a reason for', () => {
    const source = linked.map(([, library]) => iosSourceOf(library.platforms.ios?.podspecPath ?? '')).join('\n')
    const compiled = source.replaceAll(/#if NO_PRIVACY_API.+?#endif/gs, '')
    const manifest = readFileSync(`${IOS_APP}/PrivacyInfo.xcprivacy`, 'utf8')
    const undeclaredIn = (code: string): string[] =>
      Object.entries(CALLS_NEEDING_A_REASON)
        .filter(([category, call]) => call.test(code) && !manifest.includes(`APICategory${category}<`))
        .map(([category]) => category)
    expect(undeclaredIn(source)).toEqual(['DiskSpace'])
    expect(undeclaredIn(compiled)).toEqual([])
  })

  it.each([
    { platform: 'android', extension: 'cpp' },
    { platform: 'ios', extension: 'mm' },
  ])('pass codegen for $platform', ({ platform, extension }) => {
    const folder = join(output, platform)
    runReactNative('codegen', `--platform=${platform}`, `--outputPath=${folder}`)
    const generated = readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(path => basename(path))
    const expected = Object.values(LIBRARIES).flatMap(name => (name ? `${name}-generated.${extension}` : []))
    expect(generated).toEqual(expect.arrayContaining(expected))
  })

  it('give uuid its random values before anything else loads', () => {
    expect(/^import .+$/m.exec(readFileSync('index.js', 'utf8'))?.[0]).toBe("import 'react-native-get-random-values'")
  })
})
