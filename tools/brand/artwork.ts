const DEEP_GREEN = '#1B4D25';

function wrapSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">${content}</svg>`;
}

/** A veined leaf of length 100 with its base at the origin, pointing up. */
function drawLeaf(fill: string, veinColor: string, transform: string): string {
  const veins = [22, 40, 58].map(
    (y, index) => `M${-19 + index * 3} ${-y - 16}L0 ${-y}L${19 - index * 3} ${-y - 16}`,
  );
  return `<g transform="${transform}">
    <path d="M0 0C-44-14-40-66 0-100C40-66 44-14 0 0Z" fill="${fill}"/>
    <path d="M0-12V-80${veins.join('')}" fill="none" stroke="${veinColor}" stroke-width="4.2" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

/** The mark is a map pin that holds a leaf, centred in a 1024 px square. */
function drawMark(scale: number): string {
  return `<g transform="translate(512 512) scale(${scale})">
    <path d="M0 372C-92 262-276 112-276-84A276 276 0 0 1 276-84C276 112 92 262 0 372Z" fill="#F5FAF2"/>
    <path d="M-48 62L-70 130" stroke="#2E7D32" stroke-width="26" stroke-linecap="round"/>
    ${drawLeaf('#2E7D32', '#F5FAF2', 'translate(-52 76) rotate(18) scale(3.7)')}
  </g>`;
}

function drawTile(cornerRadius: number): string {
  return `<linearGradient id="tile" x2="0.6" y2="1"><stop stop-color="#3F9444"/><stop offset="1" stop-color="${DEEP_GREEN}"/></linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#tile)"/>`;
}

export const ICON_SVG = wrapSvg(1024, 1024, drawTile(0) + drawMark(1));
export const LOGO_SVG = wrapSvg(1024, 1024, drawTile(280) + drawMark(1.1));
// Android masks an adaptive icon to the central 61% of the square.
export const ICON_FOREGROUND_SVG = wrapSvg(1024, 1024, drawMark(0.72));
// A web manifest's maskable icon must keep its mark within the central 80%.
export const MASKABLE_ICON_SVG = wrapSvg(1024, 1024, drawTile(0) + drawMark(0.84));

const SPRIG = `<path d="M236 272Q110 262 70 110" fill="none" stroke="#4E9A52" stroke-width="5" stroke-linecap="round"/>
  ${drawLeaf('#A5D6A7', '#EEF6EB', 'translate(166 253) rotate(-102) scale(0.74)')}
  ${drawLeaf('#66BB6A', '#EEF6EB', 'translate(118 214) rotate(-84) scale(0.86)')}
  ${drawLeaf('#A5D6A7', '#EEF6EB', 'translate(88 162) rotate(-66) scale(0.82)')}
  ${drawLeaf('#8BC98E', '#EEF6EB', 'translate(100 186) rotate(20) scale(0.8)')}
  ${drawLeaf('#2E7D32', '#EEF6EB', 'translate(71 114) rotate(-10) scale(0.98)')}`;

export const SPRIGS_SVG = wrapSvg(
  504,
  288,
  `${SPRIG}<g transform="translate(504 0) scale(-1 1)">${SPRIG}</g>`,
);

/** An additive recurrence spreads shapes evenly and needs no random state. */
function getSpread(index: number, dimension: 2 | 3 | 5 | 7): number {
  return ((index + 1) * Math.sqrt(dimension)) % 1;
}

function drawTrunks(firstIndex: number, count: number, width: number, fill: string, groundY: number): string {
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    const x = getSpread(index, 2) * 1200;
    const lean = (getSpread(index, 3) - 0.5) * 90;
    return `<path d="M${x + lean} -40h${width * 0.6}L${x + width} ${groundY}h${-width * 1.2}Z" fill="${fill}"/>`;
  }).join('');
}

function drawFoliage(count: number, top: number, height: number, radius: number, fills: string[]): string {
  return Array.from(
    { length: count },
    (_, index) =>
      `<circle cx="${getSpread(index, 7) * 1200}" cy="${top + getSpread(index, 3) ** 1.6 * height}" r="${radius * (0.4 + getSpread(index, 5))}" fill="${fills[index % fills.length]}" opacity="0.6"/>`,
  ).join('');
}

export const WOODLAND_SVG = wrapSvg(
  1200,
  1200,
  `<radialGradient id="light" cx="0.56" cy="0.3" r="0.8"><stop stop-color="#E4F2B0"/><stop offset="0.4" stop-color="#7FB85F"/><stop offset="1" stop-color="#1E5A2B"/></radialGradient>
  <rect width="1200" height="1200" fill="url(#light)"/>
  ${drawTrunks(0, 22, 18, '#5C9450', 930)}
  <path d="M0 900Q600 830 1200 910V1200H0Z" fill="#3C7F38"/>
  ${drawTrunks(30, 8, 44, '#2F5A31', 1020)}
  ${drawFoliage(170, -40, 480, 52, ['#2E7D32', '#8BC34A', '#4C9A3E', '#1F6128', '#C5E384'])}
  ${drawTrunks(50, 3, 90, '#1C3A20', 1200)}
  ${drawFoliage(120, 1240, -300, 48, ['#1B4D25', '#3E8B3A', '#24622B', '#6FAE4A'])}
  <rect width="1200" height="1200" opacity="0.38"/>`,
);
