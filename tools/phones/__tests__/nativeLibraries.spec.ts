import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'

import { PLATFORMS } from '../paths'
import { runReactNative } from '../reactNativeCli'
import { attributesOf, readXml } from '../xml'

type Linking = { android: { sourceDir: string } | null; ios: { podspecPath: string } | null }

/** Each native library, with the name of its generated code. The volume manager predates codegen. */
const LIBRARIES = {
  '@react-native-async-storage/async-storage': 'rnasyncstorage',
  'react-native-gesture-handler': 'rngesturehandler_codegen',
  'react-native-get-random-values': 'RNGetRandomValuesSpec',
  'react-native-safe-area-context': 'safeareacontext',
  'react-native-screens': 'rnscreens',
  'react-native-sound': 'RNSoundSpec',
  'react-native-svg': 'rnsvg',
  'react-native-volume-manager': null,
}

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
    expect(manifests.flatMap(manifest => attributesOf(readXml(manifest), 'uses-permission'))).toEqual([])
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
