/** A drawn face that the detector finds, in known colors, so tests need no real person. */
export function drawnPortrait(
  { skinHex, eyeHex, hairHex },
  { wall = "#E4E4E4", exposure = 1, scarf = null, bald = false, tilt = 0 } = {},
) {
  const eye = x => `
    <g transform="translate(${x} 430)">
      <ellipse cy="-6" rx="46" ry="28" opacity=".13" filter="url(#soft)"/>
      <path id="lid${x}" d="M-34 2 Q0 -27 34 2 Q0 22 -34 2Z" fill="#E9E1DD"/>
      <clipPath id="eye${x}"><use href="#lid${x}"/></clipPath>
      <g clip-path="url(#eye${x})"><circle cy="-1" r="15.5" fill="${eyeHex}"/><circle cy="-1" r="4.5" fill="#0B0A0A"/></g>
      <path d="M-35 2 Q0 -28 35 2" fill="none" stroke="#1E1512" stroke-width="3.5"/>
      <path d="M-44 -42 Q0 -61 44 -42" fill="none" stroke="${hairHex}" stroke-width="14" stroke-linecap="round"/>
    </g>`;
  const covering = scarf
    ? `<ellipse cx="384" cy="500" rx="240" ry="390" fill="${scarf}"/>`
    : `<ellipse cx="384" cy="380" rx="${bald ? 166 : 208}" ry="${bald ? 222 : 262}" fill="${bald ? skinHex : hairHex}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="768" height="1024" style="display:block;filter:brightness(${exposure})">
    <filter id="soft" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="5"/></filter>
    <rect width="768" height="1024" fill="${wall}"/>
    <g transform="rotate(${tilt} 384 512)">
      <rect x="300" y="600" width="168" height="330" fill="${skinHex}"/>
      <path d="M20 1100 Q40 870 300 840 Q384 930 468 840 Q728 870 748 1100Z" fill="#F0F0F0"/>
      ${covering}
      <path d="M270 630 Q384 790 498 630Z" opacity=".3" filter="url(#soft)"/>
      <path d="M216 440 C210 190 558 190 552 440 C552 600 470 706 384 706 C298 706 216 600 216 440Z" fill="${skinHex}"/>
      ${eye(306)}${eye(462)}
      <path d="M358 450 Q352 510 344 536 Q384 566 424 536 Q416 510 410 450" fill="none" stroke="#000" stroke-opacity=".22" stroke-width="7" filter="url(#soft)"/>
      <ellipse cx="366" cy="541" rx="10" ry="5" opacity=".6"/><ellipse cx="402" cy="541" rx="10" ry="5" opacity=".6"/>
      <path d="M326 604 Q362 580 384 589 Q406 580 442 604 Q384 648 326 604Z" fill="#8E3038" opacity=".6"/>
      <path d="M326 604 Q384 614 442 604" fill="none" stroke="#2A1012" stroke-width="3"/>
    </g>
  </svg>`;
}

export const LANDSCAPE = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" style="display:block">
  <rect width="900" height="600" fill="#9CC7EA"/><path d="M0 420 L240 180 L460 400 L640 250 L900 440 V600 H0Z" fill="#5B7F4B"/></svg>`;

/** Renders a drawing to a JPEG file, and returns its path. */
export async function photograph(browser, svg, path) {
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  await page.setContent(`<body style="margin:0">${svg}`);
  await page.locator("svg").screenshot({ path, quality: 97 });
  await page.close();
  return path;
}
