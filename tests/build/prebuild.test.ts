import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { expo as app } from "@/app.json";
import { PALETTES } from "@/theme/palette";

const ROOT = path.resolve(__dirname, "../..");
const INPUTS = ["app.json", "package.json", "assets", "modules", "plugins"];
const NAMES = [
  ["en", "Business Calculator"],
  ["ja", "ビジネス電卓"],
];
const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const RES = "android/app/src/main/res";
const IOS = "ios/BusinessCalculator";

let scratch: string;

const bytes = (file: string) => fs.readFileSync(path.resolve(scratch, file));
const text = (file: string) => bytes(file).toString("utf8");
/** XML without the white space between its tags. */
const xml = (file: string) => text(file).replace(/>\s+</g, "><");

beforeAll(() => {
  scratch = fs.mkdtempSync(path.join(os.tmpdir(), "business-calculator-prebuild-"));
  for (const input of INPUTS) {
    fs.cpSync(path.join(ROOT, input), path.join(scratch, input), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, "node_modules"), path.join(scratch, "node_modules"), "junction");
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: scratch,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
}, 180_000);

afterAll(() => fs.rmSync(scratch, { recursive: true, force: true }));

/** The manifests that Gradle merges in from installed packages and local modules. */
function libraryManifests(): string[] {
  const children = (folder: string): string[] =>
    fs.readdirSync(folder).flatMap((name) => {
      const child = path.join(folder, name);
      return name.startsWith("@") ? children(child) : [child];
    });
  return ["node_modules", "modules"]
    .flatMap((folder) => children(path.join(ROOT, folder)))
    .map((library) => path.join(library, "android/src/main/AndroidManifest.xml"))
    .filter((manifest) => fs.existsSync(manifest));
}

function permissions(manifests: string[]): string[] {
  const asked = new Set<string>();
  const removed = new Set<string>();
  const tags = /<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g;
  for (const [tag, name = ""] of manifests.map(text).join("").matchAll(tags)) {
    (tag.includes('tools:node="remove"') ? removed : asked).add(name);
  }
  return [...asked].filter((name) => !removed.has(name)).sort();
}

test("both phones embed the icon font, so the first frame has its icons", () => {
  const font = "MaterialIcons-Regular.ttf";
  expect(bytes(`android/app/src/main/assets/fonts/${font}`)).toEqual(bytes(`assets/${font}`));
  expect(xml(`${IOS}/Info.plist`)).toContain(`UIAppFonts</key><array><string>${font}<`);
});

describe("Android", () => {
  test("has the application id", () => {
    expect(text("android/app/build.gradle")).toContain(`applicationId '${app.android.package}'`);
  });

  test.each(NAMES)("supports %s, as %s", (language, name) => {
    expect(xml(`${RES}/values-b+${language}/strings.xml`)).toContain(`"app_name">"${name}"<`);
    expect(xml(`${RES}/xml/locales_config.xml`)).toContain(`<locale android:name="${language}"/>`);
    expect(xml(MANIFEST)).toContain('android:localeConfig="@xml/locales_config"');
  });

  test("raises the database limit through the property that AsyncStorage reads", () => {
    const property = "AsyncStorage_db_size_in_MB";
    expect(text("android/gradle.properties").split(/\r?\n/)).toContain(`${property}=1024`);
    expect(
      text("node_modules/@react-native-async-storage/async-storage/android/config.gradle"),
    ).toContain(`'${property}'`);
  });

  test.each(["cloud-backup", "device-transfer"])("keeps the database out of %s", (channel) => {
    expect(xml(MANIFEST)).toContain('android:allowBackup="false"');
    expect(xml(MANIFEST)).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(xml(`${RES}/xml/data_extraction_rules.xml`)).toMatch(
      new RegExp(`<${channel}>.*<exclude domain="database" path="\\."/>.*</${channel}>`),
    );
  });

  test("has R8 shrink, obfuscate and optimise a release", () => {
    const gradle = text("android/app/build.gradle");
    for (const property of ["enableMinify", "enableShrinkResources"]) {
      const name = `android.${property}InReleaseBuilds`;
      expect(text("android/gradle.properties").split(/\r?\n/)).toContain(`${name}=true`);
      expect(gradle).toContain(`findProperty('${name}')`);
    }
    expect(gradle.match(/proguard-android[\w-]*\.txt/g)).toEqual(["proguard-android-optimize.txt"]);
  });

  test("keeps R8 off the classes that pass options to the share sheet and the picker", () => {
    expect(text("android/app/proguard-rules.pro")).toContain(
      "-keep class expo.modules.kotlin.records.** { *; }",
    );
    expect(
      text(
        "node_modules/expo-sharing/android/src/main/java/expo/modules/sharing/SharingOptions.kt",
      ),
    ).toContain("import expo.modules.kotlin.records.Field");
  });

  test("leaves a payment sheet open when the user comes back from a bank app", () => {
    expect(xml(MANIFEST).match(/android:launchMode="\w+"/g)).toEqual([
      'android:launchMode="singleTop"',
    ]);
  });

  test("asks only for the network and billing, libraries included", () => {
    expect(permissions([MANIFEST, ...libraryManifests()])).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "com.android.vending.BILLING",
    ]);
  });

  test("has an adaptive icon on the accent colour, with a monochrome layer", () => {
    expect(xml(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`)).toMatch(/<foreground .*<monochrome /);
    expect(xml(`${RES}/values/colors.xml`)).toContain(`"iconBackground">${PALETTES.light.accent}<`);
  });

  test("has a light and a dark splash screen on the page colour", () => {
    const background = '"splashscreen_background">';
    expect(xml(`${RES}/values/colors.xml`)).toContain(background + PALETTES.light.page);
    expect(xml(`${RES}/values-night/colors.xml`)).toContain(background + PALETTES.dark.page);
    const logo = (folder: string) => bytes(`${RES}/${folder}/splashscreen_logo.png`);
    expect(logo("drawable-xxhdpi").equals(logo("drawable-night-xxhdpi"))).toBe(false);
  });
});

describe("iOS", () => {
  test("has the bundle id", () => {
    expect(text(`${IOS}.xcodeproj/project.pbxproj`)).toContain(
      `PRODUCT_BUNDLE_IDENTIFIER = "${app.ios.bundleIdentifier}";`,
    );
  });

  test.each(NAMES)("supports %s, as %s", (language, name) => {
    expect(text(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      `CFBundleDisplayName = "${name}";`,
    );
    const declared = /CFBundleLocalizations<\/key><array>(.*?)<\/array>/.exec(
      xml(`${IOS}/Info.plist`),
    );
    expect(declared?.[1]).toContain(`<string>${language}</string>`);
  });

  test("starts React Native from a scene, not from the app delegate", () => {
    const delegate = /UISceneDelegateClassName<\/key><string>(\w+)</.exec(xml(`${IOS}/Info.plist`));
    expect(text("node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift")).toContain(
      `@objc(${delegate?.[1]})`,
    );
    expect(text(`${IOS}/AppDelegate.swift`)).toContain("ExpoReactNativeFactoryProvider");
    expect(text(`${IOS}/AppDelegate.swift`)).not.toMatch(/UIWindow\(frame|startReactNative/);
  });

  test("keeps AsyncStorage out of backups through the key that it reads", () => {
    const key = "RCTAsyncStorageExcludeFromBackup";
    expect(xml(`${IOS}/Info.plist`)).toContain(`<key>${key}</key><true/>`);
    expect(
      text("node_modules/@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm"),
    ).toContain(`@"${key}"`);
  });

  test("asks for no permission, background mode or entitlement", () => {
    expect(text(`${IOS}/Info.plist`)).not.toMatch(/UsageDescription|UIBackgroundModes/);
    expect(text(`${IOS}/BusinessCalculator.entitlements`)).not.toContain("<key>");
  });

  test("has a 1024-pixel icon without an alpha channel", () => {
    const png = bytes(`${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`);
    const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), type: png[25] };
    const RGB = 2;
    expect(header).toEqual({ width: 1024, height: 1024, type: RGB });
  });

  test("has a light and a dark splash screen on the page colour", () => {
    const assets = `${IOS}/Images.xcassets`;
    const { colors } = JSON.parse(
      text(`${assets}/SplashScreenBackground.colorset/Contents.json`),
    ) as {
      colors: { color: { components: Record<"red" | "green" | "blue", string> } }[];
    };
    const byte = (share: string) =>
      Math.round(Number(share) * 255)
        .toString(16)
        .padStart(2, "0");
    const grounds = colors.map(
      ({
        color: {
          components: { red, green, blue },
        },
      }) => `#${[red, green, blue].map(byte).join("")}`,
    );
    expect(grounds).toEqual([PALETTES.light.page, PALETTES.dark.page]);
    const logo = (file: string) => bytes(`${assets}/SplashScreenLogo.imageset/${file}`);
    expect(logo("image@3x.png").equals(logo("dark_image@3x.png"))).toBe(false);
  });
});
