import { readFileSync } from "node:fs";
import { join } from "node:path";
import { version } from "../package.json";

const read = path => readFileSync(join(__dirname, "..", path), "utf8");
const RESIZER = "node_modules/@bam.tech/react-native-image-resizer";

test("the resizer patch is applied", () => {
  expect(
    read(`${RESIZER}/react-native-image-resizer.podspec`) + read(`${RESIZER}/ios/ImageResizer.mm`),
  ).not.toMatch(/Folly|React-Codegen|AssetsLibrary/);
  expect(
    read(`${RESIZER}/android/src/main/java/com/reactnativeimageresizer/ImageResizer.java`),
  ).toContain("inPreferredColorSpace");
});

test("Android asks for the camera and the network alone, backs nothing up, and never signs a release with the debug key", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const gradle = read("android/app/build.gradle");
  expect(
    [...manifest.matchAll(/uses-permission android:name="android.permission.(\w+)" \/>/g)].map(
      ([, name]) => name,
    ),
  ).toEqual(["INTERNET", "CAMERA"]);
  expect(manifest).toMatch(/allowBackup="false"[^>]*dataExtractionRules/);
  expect(manifest).toMatch(/CctBackendFactory"\s+tools:node="remove"/);
  expect(gradle.match(/signingConfigs\.debug/g)).toHaveLength(1);
  expect(gradle).toContain(`versionName "${version}"`);
});

test("iOS targets 15.5, explains each permission, and carries the package's version", () => {
  const project = read("ios/ColorAnalysisWardrobe.xcodeproj/project.pbxproj");
  expect(new Set(project.match(/DEPLOYMENT_TARGET = [\d.]+/g))).toEqual(
    new Set(["DEPLOYMENT_TARGET = 15.5"]),
  );
  expect(project).toContain(`MARKETING_VERSION = ${version};`);
  expect(read("ios/Podfile")).toMatch(/platform :ios, '15.5'[^]*setup_permissions\(\['Camera'\]\)/);
  expect(
    read("ios/ColorAnalysisWardrobe/Info.plist").match(/UsageDescription<\/key>\s+<string>\w/g),
  ).toHaveLength(3);
});
