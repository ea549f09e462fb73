import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { describe, test } from 'node:test'

import { XMLParser, XMLValidator } from 'fast-xml-parser'
import { parse as parsePlist } from 'plist'

import { readBackendUrl } from '../../src/core/device/backend-url.js'
import { read, ROOT } from './project-files.js'

const IOS = 'ios/MixReview'
const ANDROID = 'android/app/src/main'
const { name: COMPONENT, displayName } = JSON.parse(read('app.json'))

const filesIn = folder => readdirSync(path.join(ROOT, folder), { recursive: true })

function readXml (file) {
  assert.equal(XMLValidator.validate(read(file)), true, file)
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true }).parse(read(file))
}

describe('the iOS project', () => {
  const info = parsePlist(read(`${IOS}/Info.plist`))
  const project = read(`${IOS}.xcodeproj/project.pbxproj`)

  test('plays in the background, explains Face ID, takes the return link, and is light and upright', () => {
    assert.equal(info.CFBundleDisplayName, displayName)
    assert.deepEqual(info.UIBackgroundModes, ['audio'])
    assert.match(info.NSFaceIDUsageDescription, /Face ID/)
    assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['mixreview'])
    assert.equal(info.UIUserInterfaceStyle, 'Light')
    assert.deepEqual(info.UISupportedInterfaceOrientations, ['UIInterfaceOrientationPortrait'])
    assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false)
    assert.equal(info.RCTAsyncStorageExcludeFromBackup, true)
    assert.match(read('ios/Podfile'), /setup_permissions\(\['Notifications'\]\)/)
  })

  test("explains the recording calls that audio-api links, and raises the pods' resource bundles to the app's iOS", () => {
    assert.match(info.NSMicrophoneUsageDescription, /recording/)
    assert.match(read('ios/Podfile'), /resource_bundle_targets[^]*\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/)
  })

  test('empties and turns off the HTTP cache, and sets the audio session up again after a reset', () => {
    const delegate = read(`${IOS}/AppDelegate.swift`)
    assert.match(delegate, /removeAllCachedResponses\(\)[^}]*memoryCapacity = 0[^}]*diskCapacity = 0/)
    assert.match(delegate, /#selector\(prepareAudioSession\),\s+name: AVAudioSession\.mediaServicesWereResetNotification/)
  })

  test("has a compiled delegate for the phone's scene and the car's, and the CarPlay entitlement", () => {
    const scenes = info.UIApplicationSceneManifest.UISceneConfigurations
    for (const role of ['UIWindowSceneSessionRoleApplication', 'CPTemplateApplicationSceneSessionRoleApplication']) {
      const [, delegate] = scenes[role][0].UISceneDelegateClassName.split('.')
      assert.ok(read(`${IOS}/${delegate}.swift`).includes(`class ${delegate}:`))
      assert.ok(project.includes(`/* ${delegate}.swift in Sources */,`))
    }
    assert.ok(read(`${IOS}/PhoneSceneDelegate.swift`).includes(`withModuleName: "${COMPONENT}"`))
    assert.deepEqual(parsePlist(read(`${IOS}/MixReview.entitlements`)), { 'com.apple.developer.carplay-audio': true })
  })

  test('defines every object that it refers to, and names only files that exist', () => {
    for (const id of new Set(project.match(/\b[0-9A-F]{24}\b/g))) assert.match(project, new RegExp(`^\t\t${id} .*= \\{`, 'm'))
    for (const [, file] of project.matchAll(/= "?MixReview\/([\w.-]+)/g)) assert.ok(filesIn(IOS).includes(file), file)
    readXml(`${IOS}/LaunchScreen.storyboard`)
  })

  test('declares contact info, user content, identifiers and usage data, linked to the account and never tracked', () => {
    const privacy = parsePlist(read(`${IOS}/PrivacyInfo.xcprivacy`))
    const declared = privacy.NSPrivacyCollectedDataTypes
      .filter(entry => entry.NSPrivacyCollectedDataTypeLinked && !entry.NSPrivacyCollectedDataTypeTracking)
      .map(entry => entry.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''))

    assert.deepEqual(declared, ['Name', 'EmailAddress', 'OtherUserContent', 'UserID', 'ProductInteraction'])
    assert.equal(privacy.NSPrivacyTracking, false)
    assert.ok(project.includes('/* PrivacyInfo.xcprivacy in Resources */,'))
  })

  test('has a 1024-pixel icon with no alpha channel', () => {
    const folder = `${IOS}/Images.xcassets/AppIcon.appiconset`
    const png = readFileSync(path.join(ROOT, folder, JSON.parse(read(`${folder}/Contents.json`)).images[0].filename))
    const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), isRgb: png[25] === 2 }
    assert.deepEqual(header, { width: 1024, height: 1024, isRgb: true })
  })
})

describe('the Android project', () => {
  const { manifest } = readXml(`${ANDROID}/AndroidManifest.xml`)
  const { application } = manifest
  const namesOf = elements => [elements].flat().map(({ name }) => name.replace('android.permission.', ''))

  test('asks for the network and notifications, takes the return link, and is upright', () => {
    assert.deepEqual(namesOf(manifest['uses-permission']), ['INTERNET', 'POST_NOTIFICATIONS'])
    assert.deepEqual(application.activity['intent-filter'][1].data, { scheme: 'mixreview', host: 'sign-in' })
    assert.equal(application.activity.launchMode, 'singleTask')
    assert.equal(application.activity.screenOrientation, 'portrait')
    assert.ok(read(`${ANDROID}/java/app/mixreview/MainActivity.kt`).includes(`"${COMPONENT}"`))
  })

  test("is a media app for Android Auto, on track-player's foreground service", () => {
    const library = readXml('node_modules/react-native-track-player/android/src/main/AndroidManifest.xml').manifest
    const { service } = library.application

    assert.ok(namesOf(library['uses-permission']).includes('FOREGROUND_SERVICE_MEDIA_PLAYBACK'))
    assert.equal(service.foregroundServiceType, 'mediaPlayback')
    assert.ok(namesOf(service['intent-filter'].action).includes('android.media.browse.MediaBrowserService'))
    assert.deepEqual(application['meta-data'][0], { name: 'com.google.android.gms.car.application', resource: '@xml/automotive_app_desc' })
    assert.equal(readXml(`${ANDROID}/res/xml/automotive_app_desc.xml`).automotiveApp.uses.name, 'media')
  })

  test('lets nothing be backed up or transferred', () => {
    const rules = readXml(`${ANDROID}/res/xml/data_extraction_rules.xml`)['data-extraction-rules']
    assert.equal(application.allowBackup, 'false')
    assert.equal(application.dataExtractionRules, '@xml/data_extraction_rules')
    for (const way of ['cloud-backup', 'device-transfer']) {
      assert.deepEqual(rules[way].exclude.map(({ domain }) => domain), ['root', 'file', 'database', 'sharedpref'])
    }
  })

  test("has no HTTP cache, and deletes the folder of React Native's own", () => {
    const provider = read('node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network/OkHttpClientProvider.kt')
    const [, folder] = provider.match(/File\(context\.cacheDir, (".+")\)/)
    const ours = read(`${ANDROID}/java/app/mixreview/MainApplication.kt`)

    assert.ok(ours.includes(`File(cacheDir, ${folder}).deleteRecursively()`))
    assert.match(ours, /setOkHttpClientFactory[^]*createClientBuilder\(\)/)
  })

  test('has well-formed resources, and every file that they refer to', () => {
    const files = filesIn(ANDROID).filter(file => file.endsWith('.xml'))
    for (const file of files) {
      readXml(`${ANDROID}/${file}`)
      // The abc_ resources are AppCompat's.
      for (const [reference, type, name] of read(`${ANDROID}/${file}`).matchAll(/@(drawable|mipmap|xml)\/(?!abc_)(\w+)/g)) {
        assert.ok(files.some(other => other.startsWith(`res/${type}`) && other.endsWith(`/${name}.xml`)), reference)
      }
    }
  })
})

describe("the backend's address", () => {
  test('may be plain HTTP in a debug build', () => {
    assert.equal(readBackendUrl({ debug: 'http://192.0.2.7:3000/' }, 'debug'), 'http://192.0.2.7:3000')
  })

  test('must be HTTPS in a release, and the refusal names the setting', () => {
    assert.equal(readBackendUrl({ release: 'https://mixes.example.com' }, 'release'), 'https://mixes.example.com')
    for (const release of [undefined, '', 'http://mixes.example.com', 'mixes.example.com', 'https://', 'https://a b']) {
      assert.throws(() => readBackendUrl({ release }, 'release'), /backendUrl\.release in app\.json/)
    }
  })

  test('is checked by both release builds before they bundle', () => {
    for (const file of [`${IOS}.xcodeproj/project.pbxproj`, 'android/app/build.gradle']) {
      assert.ok(read(file).includes('scripts/check-release.js'), file)
    }
  })
})
