/**
 * Doubles of the native libraries, with the quirks that their source shows. Importing this file
 * installs them. `phone` is the state of the pretend device.
 */
const mockPhone = {};
export const phone = mockPhone;

export function resetPhone() {
  Object.assign(phone, {
    files: new Map(),
    folderOptions: new Map(),
    rows: new Map(),
    keychain: new Map(),
    /** What the camera or library gives: { bytes, width, height, faces, sideways }, or null to cancel. */
    photo: null,
    camera: "granted",
    pickerCalls: [],
    chosenFile: null,
    exported: [],
    signIn: null,
  });
}
resetPhone();
phone.netInfo = { pings: true, listeners: [] };

let mockCount = 0;
const mockUuid = () => `0A1B2C3D-0000-4000-8000-${String(++mockCount).padStart(12, "0")}`;
const mockIsIos = () => require("react-native").Platform.OS === "ios";
const mockFileAt = uri =>
  uri.startsWith("file://") ? mockPhone.files.get(decodeURI(uri.slice(7))) : undefined;
const mockWrite = (path, file) => mockPhone.files.set(path, file) && `file://${encodeURI(path)}`;

jest.mock("@dr.pogodin/react-native-fs", () => {
  const under = path =>
    [...mockPhone.files.keys()].filter(other => other === path || other.startsWith(`${path}/`));
  const existing = path => mockPhone.files.get(path) ?? Promise.reject(new Error("ENOENT"));
  return {
    CachesDirectoryPath: "/my app/Caches",
    TemporaryDirectoryPath: "/my app/tmp",
    DocumentDirectoryPath: "/my app/Documents",
    exists: async path => under(path).length > 0,
    mkdir: async (path, options) => void mockPhone.folderOptions.set(path, options),
    stat: async path => ({ size: (await existing(path)).bytes.length }),
    read: async (path, length) =>
      (await existing(path)).bytes.subarray(0, length).toString("base64"),
    readFile: async (path, encoding) => (await existing(path)).bytes.toString(encoding),
    writeFile: async (path, text, encoding) =>
      mockWrite(path, { bytes: Buffer.from(text, encoding) }),
    readDir: async path =>
      [...new Set(under(path).map(other => other.slice(path.length + 1).split("/")[0]))].map(
        name => ({ name, path: `${path}/${name}` }),
      ),
    async unlink(path) {
      if (under(path).filter(other => mockPhone.files.delete(other)).length === 0) {
        throw new Error("ENOENT");
      }
    },
  };
});

jest.mock("react-native-image-picker", () => {
  const launch = isCamera => async options => {
    mockPhone.pickerCalls.push(options);
    const photo = await mockPhone.photo;
    if (!photo) {
      return { didCancel: true };
    }
    if (isCamera && mockPhone.camera !== "granted") {
      throw new Error("The user is left looking at a black camera");
    }
    const copy = () =>
      mockIsIos()
        ? `/my app/tmp/${mockUuid()}.jpg`
        : `/my app/Caches/rn_image_picker_lib_temp_${mockUuid()}.jpg`;
    if (!mockIsIos() && !isCamera) {
      mockWrite(copy(), photo);
    }
    const uri = photo.stillInCloud ? `file://${encodeURI(copy())}` : mockWrite(copy(), photo);
    return { assets: [{ uri, type: "image/jpg", originalPath: "/gallery/mine.jpg" }] };
  };
  return { launchCamera: launch(true), launchImageLibrary: launch(false) };
});

jest.mock("react-native-permissions", () => ({
  PERMISSIONS: {
    IOS: { CAMERA: "ios.permission.CAMERA" },
    ANDROID: { CAMERA: "android.permission.CAMERA" },
  },
  RESULTS: { GRANTED: "granted", UNAVAILABLE: "unavailable" },
  request: async () => mockPhone.camera,
  openSettings: jest.fn(async () => {}),
}));

jest.mock("@bam.tech/react-native-image-resizer", () => ({
  async createResizedImage(
    uri,
    _width,
    _height,
    _format,
    _quality,
    _rotation,
    outputPath,
    keepMeta,
  ) {
    const photo = mockFileAt(uri);
    if (!photo.width) {
      throw new Error("Error decoding image data");
    }
    const path = `/my app/${outputPath ? "Documents" : "Caches"}/${mockUuid()}.${mockIsIos() ? "jpg" : "JPEG"}`;
    return {
      path,
      uri: mockWrite(path, { ...photo, sideways: false, hasGps: keepMeta }),
      width: photo.width,
      height: photo.height,
    };
  },
}));

jest.mock("@react-native-ml-kit/face-detection", () => ({
  async detect(uri, { landmarkMode, contourMode }) {
    const photo = mockFileAt(uri);
    if (!photo) {
      throw new Error("Invalid image. Image is nil.");
    }
    const faces = photo.sideways && mockIsIos() ? [] : photo.faces;
    return contourMode === "all" && landmarkMode !== "all"
      ? faces.slice(0, 1).map(({ contours = {} }) => ({ contours }))
      : faces.map(({ landmarks }) => ({ landmarks }));
  },
}));

jest.mock("@react-native-documents/picker", () => {
  const cancelled = () =>
    Promise.reject(Object.assign(new Error(), { code: "OPERATION_CANCELED" }));
  return {
    errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
    isErrorWithCode: error => "code" in error,
    async pick({ mode }) {
      const file = mockPhone.files.get(mockPhone.chosenFile);
      const path =
        mockIsIos() && mode !== "open" ? "/my app/tmp/app-Inbox/file" : mockPhone.chosenFile;
      return file ? [{ uri: mockWrite(path, file), size: file.bytes.length }] : cancelled();
    },
    async keepLocalCopy({ files: [{ uri, fileName }] }) {
      const localUri = mockWrite(`/my app/Caches/${mockUuid()}/${fileName}`, mockFileAt(uri));
      if (mockIsIos()) {
        mockPhone.files.delete(decodeURI(uri.slice(7)));
      }
      return [{ status: "success", localUri }];
    },
    saveDocuments: async ({ sourceUris }) =>
      mockPhone.chosenFile
        ? (mockPhone.exported.push(mockFileAt(sourceUris[0]).bytes.toString()), [{ error: null }])
        : cancelled(),
  };
});

jest.mock("react-native-share", () => ({
  open: async ({ url }) => mockPhone.exported.push(mockFileAt(url).bytes.toString()),
}));

jest.mock("@react-native-community/netinfo", () => ({
  configure: ({ reachabilityShouldRun }) =>
    Object.assign(mockPhone.netInfo, { pings: reachabilityShouldRun(), listeners: [] }),
  addEventListener: listener => mockPhone.netInfo.listeners.push(listener),
}));

jest.mock("@react-native-async-storage/async-storage", () => ({
  getItem: async key =>
    mockPhone.rows.get(key)?.length > 2e6
      ? Promise.reject(new Error("Row too big"))
      : (mockPhone.rows.get(key) ?? null),
  setItem: async (key, value) => void mockPhone.rows.set(key, value),
  removeMany: async keys => keys.forEach(key => mockPhone.rows.delete(key)),
  getAllKeys: async () => [...mockPhone.rows.keys()],
}));

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: "AccessibleWhenUnlockedThisDeviceOnly" },
  getGenericPassword: async ({ service }) => mockPhone.keychain.get(service) ?? false,
  setGenericPassword: async (_name, password, options) =>
    mockPhone.keychain.set(options.service, { password, ...options }),
  resetGenericPassword: async ({ service }) => mockPhone.keychain.delete(service),
}));

jest.mock("@invertase/react-native-apple-authentication", () => {
  const sheet = (code, reply) => async () =>
    mockPhone.signIn
      ? reply(mockPhone.signIn)
      : Promise.reject(Object.assign(new Error(), { code }));
  return {
    appleAuth: {
      Operation: {},
      Scope: {},
      Error: { CANCELED: "1001" },
      performRequest: sheet("1001", token => ({
        identityToken: token,
        nonce: "raw",
        fullName: { givenName: "Test", familyName: null },
      })),
    },
    appleAuthAndroid: {
      ResponseType: {},
      Scope: {},
      Error: { SIGNIN_CANCELLED: "E_SIGNIN_CANCELLED_ERROR" },
      configure() {},
      signIn: sheet("E_SIGNIN_CANCELLED_ERROR", token => ({
        id_token: token,
        nonce: "raw",
        user: { name: { firstName: "Test" } },
      })),
    },
  };
});

jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: {
    configure() {},
    hasPlayServices: async () => true,
    hasPreviousSignIn: () => Boolean(mockPhone.signIn),
    signIn: async () =>
      mockPhone.signIn
        ? { type: "success", data: { idToken: mockPhone.signIn } }
        : { type: "cancelled", data: null },
    signOut: jest.fn(async () => null),
    revokeAccess: jest.fn(async () => null),
  },
}));

jest.mock("@react-native-clipboard/clipboard", () => ({
  setString: text => mockPhone.exported.push(text),
}));
jest.mock("react-native-localize", () => ({ getCountry: () => "GB" }));
