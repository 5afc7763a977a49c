import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs'
import { basename, dirname, join, parse } from 'node:path'

import { displayName, name } from '../../../app.json'
import { version } from '../../../package.json'
import { FONTS_FOLDER } from '../../fonts/faces'
import { ANDROID_MAIN, ANDROID_RES } from '../paths'
import { permissionsOf } from '../permissions'
import { vectorIcons } from '../vectorIcons'
import { attributesOf, readXml } from '../xml'

const APP_ID = 'app.chinesephraselearning'
const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`
const REACT_ANDROID = 'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react'
const GRADLE_PLUGIN =
  'node_modules/@react-native/gradle-plugin/react-native-gradle-plugin/src/main/kotlin/com/facebook/react'

const filesUnder = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))

const sourceOf = (className = ''): string =>
  readFileSync(`${ANDROID_MAIN}/java/${`${APP_ID}${className}`.replaceAll('.', '/')}.kt`, 'utf8')

/** What a file under res/ defines, such as `@color/navy`. */
const resourcesIn = (path: string): string[] => {
  const [type] = basename(dirname(path)).split('-')
  if (type !== 'values') {
    return [`@${type}/${parse(path).name}`]
  }
  return [...readXml(path).getElementsByTagName('*')]
    .filter(element => element.parentNode?.nodeName === 'resources')
    .map(element => `@${element.tagName}/${element.getAttribute('name')}`)
}

const referencesIn = (path: string): string[] =>
  [...readXml(path).getElementsByTagName('*')]
    .flatMap(element => [element.textContent ?? '', ...[...element.attributes].map(attribute => attribute.value)])
    .filter(value => /^@\w+\/\w+$/.test(value))

/** The files other than scripts that a script imports by a relative path. */
const dataImportedBy = (script: string): string[] =>
  [...readFileSync(script, 'utf8').matchAll(/'(\.[^']+\.(?:json|svg|png))'/g)].map(([, path = '']) =>
    join(dirname(script), path),
  )

describe('the Android project', () => {
  const [application] = attributesOf(readXml(MANIFEST), 'application')
  const [activity] = attributesOf(readXml(MANIFEST), 'activity')
  const gradle = readFileSync('android/app/build.gradle', 'utf8')

  it('asks for VIBRATE alone in a release', () => {
    expect(permissionsOf([MANIFEST])).toEqual(['android.permission.VIBRATE'])
    expect(existsSync('android/app/src/release')).toBe(false)
  })

  it.each(['debug', 'debugOptimized'])('can reach Metro in a %s build', variant => {
    expect(permissionsOf([`android/app/src/${variant}/AndroidManifest.xml`])).toEqual(['android.permission.INTERNET'])
  })

  it('defines every resource that it refers to, and refers to every one', () => {
    const files = filesUnder(ANDROID_RES)
    const references = [MANIFEST, ...files.filter(path => path.endsWith('.xml'))].flatMap(referencesIn)
    expect(new Set(references)).toEqual(new Set(files.flatMap(resourcesIn)))
  })

  it('has the classes that the manifest names', () => {
    for (const className of [application?.['android:name'], activity?.['android:name']]) {
      expect(sourceOf(className)).toContain(`package ${APP_ID}\n`)
      expect(sourceOf(className)).toContain(`class ${className?.slice(1)} `)
    }
  })

  it("has the app's names, id and version", () => {
    const [label] = readXml(`${ANDROID_RES}/values/strings.xml`).getElementsByTagName('string')
    expect(label?.textContent).toBe(displayName)
    expect(sourceOf('.MainActivity')).toContain(`getMainComponentName(): String = "${name}"`)
    expect(gradle).toContain(`namespace "${APP_ID}"`)
    expect(gradle).toContain(`applicationId "${APP_ID}"`)
    expect(gradle).toContain(`versionName "${version}"`)
  })

  it.each(['cloud-backup', 'device-transfer'])('keeps its database out of %s', route => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
    const rules = [...readXml(`${ANDROID_RES}/xml/data_extraction_rules.xml`).getElementsByTagName(route)]
    expect(rules.flatMap(rule => attributesOf(rule, 'exclude'))).toContainEqual({ domain: 'database', path: '.' })
  })

  it('rotates freely and opts out of predictive back', () => {
    expect(activity).not.toHaveProperty(['android:screenOrientation'])
    expect(application).toMatchObject({ 'android:enableOnBackInvokedCallback': 'false' })
  })

  it("sets react-native-screens' fragment factory before the activity is restored", () => {
    const source = sourceOf('.MainActivity')
    const factory = /^import (\S+FragmentFactory)$/m.exec(source)?.[1]?.replaceAll('.', '/')
    expect(existsSync(`node_modules/react-native-screens/android/src/main/java/${factory}.kt`)).toBe(true)
    expect(source).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/)
  })

  it('bundles the audio and the fonts at the root of its assets', () => {
    const folder = join('android/app', /assets\.srcDirs \+= "(.+)"/.exec(gradle)?.[1] ?? '')
    expect(join(folder, 'fonts')).toBe(join(FONTS_FOLDER))
    expect(readdirSync(folder)).toEqual(expect.arrayContaining(['audio', 'fonts']))
  })

  it('bundles again when the pack, the labels or a picture changes', () => {
    const list = /def bundleInputs = files\(([^)]+)\)/.exec(gradle)?.[1] ?? ''
    const inputs = [...list.matchAll(/"(.+)"/g)].map(([, path = '']) => join('android/app', path))
    const watched = inputs.flatMap(path => (statSync(path).isDirectory() ? filesUnder(path) : path))
    const scripts = filesUnder('src').filter(path => /\.tsx?$/.test(path) && !/__tests__|testing/.test(path))
    const imported = ['index.js', ...scripts].flatMap(dataImportedBy)

    expect(imported).toContain(join('src/constants/labels.json'))
    expect(imported.filter(path => !watched.includes(path))).toEqual([])
    expect(watched).toEqual(expect.arrayContaining([...filesUnder('assets/content'), 'package-lock.json']))
  })

  it('gives those inputs to the task that React Native registers', () => {
    const plugin = readFileSync(`${GRADLE_PLUGIN}/TaskConfiguration.kt`, 'utf8')
    const taskName = /register\("([^"]+)", BundleHermesCTask/.exec(plugin)?.[1]?.replace(/\$\{\w+\}/, 'Release')
    const pattern = /task\.name ==~ \/(.+)\/\) \{\s+task\.inputs\.files\(bundleInputs\)/.exec(gradle)?.[1]
    expect(taskName).toMatch(new RegExp(`^${pattern}$`))
  })

  it("has light status bar icons, which React Native's edge-to-edge set-up leaves alone", () => {
    const items = [...readXml(`${ANDROID_RES}/values/styles.xml`).getElementsByTagName('item')]
    const setting = items.filter(item => item.getAttribute('name') === 'android:windowLightStatusBar')
    expect(setting.map(item => item.textContent)).toEqual(['false'])
    const edgeToEdge = readFileSync(`${REACT_ANDROID}/views/view/WindowUtil.kt`, 'utf8')
    expect(edgeToEdge).toContain('fun Window.enableEdgeToEdge')
    expect(edgeToEdge).not.toMatch(/light_?status_?bar/i)
  })

  it('does not slide the window away for the keyboard', () => {
    expect(activity).toMatchObject({ 'android:windowSoftInputMode': 'adjustResize' })
  })

  it('raises the database cap and draws edge to edge', () => {
    expect(readFileSync('android/gradle.properties', 'utf8').split('\n')).toEqual(
      expect.arrayContaining(['AsyncStorage_db_size_in_MB=64', 'edgeToEdgeEnabled=true']),
    )
  })

  it('holds no keystore and no password', () => {
    expect(readdirSync('android/app').filter(file => /\.(keystore|jks)$/.test(file))).toEqual([])
    expect(gradle).not.toMatch(/Password ["']/)
  })

  it.each(Object.entries(vectorIcons()))('has %s as npm run icons writes it', (path, contents) => {
    expect(readFileSync(path, 'utf8')).toBe(contents)
  })
})
