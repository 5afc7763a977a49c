import { parse as parseXcodeProject } from '@bacons/xcode/json'
import { existsSync, readFileSync, readdirSync } from 'node:fs'
import { basename, join } from 'node:path'
import { type PlistObject, parse as parsePlist } from 'plist'
import sharp from 'sharp'

import { displayName, name } from '../../../app.json'
import { version } from '../../../package.json'
import { FACE_NAMES, fontPathOf } from '../../fonts/faces'
import { IOS_APP, IOS_CATALOG } from '../paths'
import { attributesOf, readXml } from '../xml'

type XcodeObject = {
  isa: string
  path?: string
  sourceTree?: string
  lastKnownFileType?: string
  fileRef?: string
  files?: string[]
  children?: string[]
  buildSettings?: Record<string, unknown>
}

const PROJECT = `ios/${name}.xcodeproj`
const OBJECT_ID = /\b[0-9A-F]{24}\b/g

const project = parseXcodeProject(readFileSync(`${PROJECT}/project.pbxproj`, 'utf8'))
const objects = project.objects as unknown as Record<string, XcodeObject>
const readPlist = (path: string): PlistObject => parsePlist(readFileSync(path, 'utf8')) as PlistObject
const info = readPlist(`${IOS_APP}/Info.plist`)

const idsOf = (isa: string): string[] => Object.keys(objects).filter(id => objects[id]?.isa === isa)

/** An object's path is relative to its group's, up to the folder that holds the project. */
const pathOf = (id: string): string => {
  const group = idsOf('PBXGroup').find(groupId => objects[groupId]?.children?.includes(id))
  return join(group ? pathOf(group) : 'ios', objects[id]?.path ?? '')
}

const fileIdsIn = (phase: string): string[] =>
  idsOf(phase)
    .flatMap(id => objects[id]?.files ?? [])
    .map(id => objects[id]?.fileRef ?? '')

describe('the Xcode project', () => {
  const resourceIds = fileIdsIn('PBXResourcesBuildPhase')

  it('defines every object that it refers to, and refers to every one', () => {
    const references = JSON.stringify([project.rootObject, Object.values(objects)]).match(OBJECT_ID)
    expect(new Set(references)).toEqual(new Set(Object.keys(objects)))
  })

  it('refers only to files that exist, apart from those that CocoaPods writes', () => {
    const paths = idsOf('PBXFileReference')
      .filter(id => objects[id]?.sourceTree === '<group>')
      .map(pathOf)
    expect(paths.filter(path => !existsSync(path) && !path.startsWith(join('ios/Pods')))).toEqual([])
  })

  it('compiles the app delegate and copies the resources', () => {
    expect(fileIdsIn('PBXSourcesBuildPhase').map(pathOf)).toEqual([join(IOS_APP, 'AppDelegate.swift')])
    const resources = [
      'assets/bundled/audio',
      ...FACE_NAMES.map(fontPathOf),
      IOS_CATALOG,
      `${IOS_APP}/${String(info.UILaunchStoryboardName)}.storyboard`,
      `${IOS_APP}/PrivacyInfo.xcprivacy`,
    ]
    expect(resourceIds.map(pathOf).sort()).toEqual(resources.map(path => join(path)).sort())
  })

  it('copies the audio as a folder, so that new clips need no change here', () => {
    const audio = resourceIds.map(id => objects[id]).find(file => file?.path === 'audio')
    expect(audio?.lastKnownFileType).toBe('folder')
  })

  it("builds for phones and tablets under the app's name, id and version", () => {
    const expected = expect.objectContaining({
      INFOPLIST_FILE: `${name}/Info.plist`,
      MARKETING_VERSION: version,
      PRODUCT_BUNDLE_IDENTIFIER: 'app.chinesephraselearning',
      PRODUCT_NAME: name,
      TARGETED_DEVICE_FAMILY: '1,2',
    })
    const settings = Object.values(objects).map(object => object.buildSettings)
    expect(settings.filter(setting => setting?.PRODUCT_NAME)).toEqual([expected, expected])
    // react-native-sound makes a URL of a clip's path without escaping it.
    expect(name).toMatch(/^\w+$/)
  })

  it("raises the deployment target of the pods' resource bundles", () => {
    expect(readFileSync('ios/Podfile', 'utf8')).toMatch(
      /post_install do.+pods_project\.targets.+\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/s,
    )
  })

  it("has the Android project's build number", () => {
    const versionCode = /versionCode (\d+)/.exec(readFileSync('android/app/build.gradle', 'utf8'))?.[1]
    const builds = Object.values(objects).flatMap(object => object.buildSettings?.CURRENT_PROJECT_VERSION ?? [])
    expect(builds.map(String)).toEqual([versionCode, versionCode])
  })

  it('has the gem that CocoaPods needs on Ruby 3.4', () => {
    expect(readFileSync('Gemfile', 'utf8')).toMatch(/^gem 'nkf'$/m)
  })

  it('has the one target that the scheme and the Podfile name', () => {
    const scheme = readXml(`${PROJECT}/xcshareddata/xcschemes/${name}.xcscheme`)
    const targets = attributesOf(scheme, 'BuildableReference').map(reference => reference.BlueprintIdentifier)
    expect([...new Set(targets)]).toEqual(idsOf('PBXNativeTarget'))
    expect(readFileSync('ios/Podfile', 'utf8')).toContain(`target '${name}' do`)
  })
})

describe('the iOS app', () => {
  it('has its display name and every orientation', () => {
    expect(info.CFBundleDisplayName).toBe(displayName)
    expect(new Set(info.UISupportedInterfaceOrientations as string[]).size).toBe(4)
  })

  it('lists every bundled font', () => {
    expect(new Set(info.UIAppFonts as string[])).toEqual(new Set(FACE_NAMES.map(face => basename(fontPathOf(face)))))
  })

  it('asks for no permission, collects nothing and stays out of backups', () => {
    expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual([])
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true)
    expect(readPlist(`${IOS_APP}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    })
  })

  it('sets the Ambient category before it starts the registered module', () => {
    expect(readFileSync(`${IOS_APP}/AppDelegate.swift`, 'utf8')).toMatch(
      new RegExp(`setCategory\\(\\.ambient\\).+withModuleName: "${name}"`, 's'),
    )
  })

  it('starts React Native in the window of its one scene', () => {
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' }],
      },
    })
    const source = readFileSync(`${IOS_APP}/AppDelegate.swift`, 'utf8')
    expect(source).toMatch(/class SceneDelegate: .+UIWindow\(windowScene: .+\.startReactNative\(/s)
    expect(source).not.toContain('UIWindow(frame:')
  })

  it('keeps the status bar light, from the launch screen on', () => {
    expect(info).toMatchObject({
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
      UIViewControllerBasedStatusBarAppearance: true,
    })
    const source = readFileSync(`${IOS_APP}/AppDelegate.swift`, 'utf8')
    expect(source).toContain('override var preferredStatusBarStyle: UIStatusBarStyle { .lightContent }')
    expect(source).toContain('override var childForStatusBarStyle: UIViewController? { nil }')
    expect(source).toMatch(/override func createRootViewController\(\) -> UIViewController \{\s+RootViewController\(\)/)
    expect(readFileSync('node_modules/react-native/Libraries/AppDelegate/RCTReactNativeFactory.mm', 'utf8')).toContain(
      '[_delegate createRootViewController]',
    )
  })

  it('has everything that its launch screen refers to', () => {
    const elements = attributesOf(readXml(`${IOS_APP}/LaunchScreen.storyboard`), '*')
    const valuesOf = (...keys: string[]): string[] => elements.flatMap(each => keys.flatMap(key => each[key] ?? []))
    const colours = elements.filter(element => element.key === 'backgroundColor').map(colour => colour.name)

    expect(valuesOf('id')).toEqual(expect.arrayContaining(valuesOf('initialViewController', 'firstItem', 'secondItem')))
    expect(readdirSync(IOS_CATALOG)).toEqual(
      expect.arrayContaining([`${valuesOf('image').join()}.imageset`, `${colours.join()}.colorset`]),
    )
  })

  it.each(['AppIcon.appiconset', 'LaunchMark.imageset'])('has the pictures that %s lists', set => {
    const contents = readFileSync(`${IOS_CATALOG}/${set}/Contents.json`, 'utf8')
    const { images } = JSON.parse(contents) as { images: { filename: string }[] }
    const pictures = readdirSync(`${IOS_CATALOG}/${set}`).filter(file => file.endsWith('.png'))
    expect(pictures).toEqual(images.map(image => image.filename))
  })

  it('has an icon of the size and kind that the App Store takes', async () => {
    const icon = await sharp(`${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`).metadata()
    expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false })
  })
})
