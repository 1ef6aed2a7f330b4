import { paintedFace } from "../../../__tests__/support/paintedFace";
import { deltaE } from "../../color/convert";
import { locateFace } from "../face";
import { measure } from "../measure";
import { whyUndecodable } from "../photoFile";

const PEOPLE = [
  { skinHex: "#F2D5C8", eyeHex: "#6A8AA5", hairHex: "#C9A870" },
  { skinHex: "#E0AC8E", eyeHex: "#5E7048", hairHex: "#8F4727" },
  { skinHex: "#B98058", eyeHex: "#5A3A22", hairHex: "#352721" },
  { skinHex: "#7E5038", eyeHex: "#3A2418", hairHex: "#B4B2B0" },
  { skinHex: "#44291F", eyeHex: "#2A1A12", hairHex: "#121010" },
];
const [FAIR, , TAN, , DEEP] = PEOPLE;

function read(person, options) {
  const { pixels, detected } = paintedFace(person, options);
  return measure(pixels, locateFace(detected));
}

describe.each(PEOPLE)("skin $skinHex", person => {
  test.each([
    ["level", {}],
    ["tilted", { tilt: 0.3 }],
    ["bearded", { beard: true }],
    ["before a blue wall", { wall: "#4F7FA8", top: "#7A2230" }],
    ["before a cream wall", { wall: "#EADFC8" }],
    ["under a warm lamp", { light: [1.1, 1, 0.85] }],
    ["in cool shade", { light: [0.92, 1, 1.15] }],
  ])("is read within 3 CIEDE2000 when %s", (_name, options) => {
    const found = read(person, options);
    for (const part of ["skinHex", "eyeHex", "hairHex"]) {
      expect(deltaE(found[part], person[part])).toBeLessThan(3);
    }
    expect(found.lightIssue).toBeNull();
  });

  test.each([
    ["dim", { light: [0.08, 0.08, 0.08] }],
    ["blownOut", { light: [9, 9, 9] }],
    ["colored", { light: [1.1, 0.72, 0.5] }],
    ["sideLit", { shadeLeft: 0.25 }],
  ])("is told that the light is %s", (issue, options) => {
    const { lightIssue, lightDoubt } = read(person, options);
    expect(lightIssue).toBe(issue);
    expect(lightDoubt).toBeGreaterThan(2);
  });
});

test.each([
  ["a bald head", "bald"],
  ["a teal scarf", "#1E7F86"],
  ["a black scarf", "#1A1A1C"],
  ["a beige scarf", "#B79A74"],
])("%s gives the color of the brows", (_name, head) => {
  for (const person of [TAN, DEEP]) {
    const { hairSource, hairHex } = read(person, { head, wall: "#8A7660" });
    expect(hairSource).toBe("brows");
    expect(deltaE(hairHex, person.hairHex)).toBeLessThan(4);
  }
});

test("a black and white photo is refused", () => {
  expect(() => read({ skinHex: "#B0B0B0", eyeHex: "#404040", hairHex: "#303030" })).toThrow(
    "noColor",
  );
});

test("a face outside the picture is refused", () => {
  const eyeCenters = [
    { x: 900, y: 900 },
    { x: 960, y: 900 },
  ];
  expect(() => measure(paintedFace(FAIR).pixels, locateFace({ eyeCenters }))).toThrow("faceHidden");
});

test.each([
  ["", "emptyFile"],
  ["<!doctype html>", "notAPicture"],
  ["\0\0\0\x18ftypheic", "heic"],
  ["\xff\xd8\xff\xe0", "cutShort"],
  ["\x89PNG\r\n", "cutShort"],
])("a file that starts %j and will not decode is %s", (head, code) => {
  expect(whyUndecodable(Buffer.from(head, "latin1")).code).toBe(code);
});
