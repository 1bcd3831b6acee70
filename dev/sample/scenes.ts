import { range } from 'es-toolkit';

export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 900;

type Palette = { light: string; middle: string; dark: string };

const PALETTES: Palette[] = [
  { light: '#FFE3C2', middle: '#F29B6B', dark: '#7A2E2A' },
  { light: '#FDE7EC', middle: '#E892A6', dark: '#7C2447' },
  { light: '#E6F3EA', middle: '#8FBFA0', dark: '#27543F' },
  { light: '#FFE9B8', middle: '#D9483B', dark: '#5E1015' },
  { light: '#E4EEFA', middle: '#8AA9D6', dark: '#27365F' },
];
const SUBJECTS = [drawCouple, drawFlowers, drawLanterns];

/** An SVG illustration that stands for a wedding photo in the sample data. */
export function drawScene(variant: number): string {
  const palette = PALETTES[variant % PALETTES.length]!;
  const drawSubject = SUBJECTS[variant % SUBJECTS.length]!;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${palette.light}"/><stop offset="1" stop-color="${palette.middle}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>${drawSubject(palette)}</svg>`;
}

function drawCouple({ dark }: Palette): string {
  return `<circle cx="600" cy="420" r="250" fill="#fff" opacity=".55"/>
    <g fill="${dark}">
      <path d="M0 640Q180 470 380 620T800 600T1200 560V900H0Z" opacity=".25"/>
      <path d="M0 790Q600 660 1200 790V900H0Z"/>
      <circle cx="560" cy="345" r="33"/><circle cx="638" cy="372" r="29"/>
      <ellipse cx="642" cy="352" rx="42" ry="20" transform="rotate(14 642 352)"/>
      <path d="M512 410Q558 368 602 410L606 560L592 735H524L508 560Z"/>
      <path d="M612 424Q640 392 668 424L660 510Q690 640 790 738H596Q622 610 620 510L590 500V478L614 480Z"/>
    </g>`;
}

function drawFlowers({ light, dark }: Palette): string {
  const petals = range(8)
    .map(index => `<ellipse cy="-52" rx="27" ry="52" transform="rotate(${index * 45})"/>`)
    .join('');
  return range(16)
    .map(index => {
      const position = `translate(${(index * 397) % SCENE_WIDTH} ${(index * 263 + 90) % SCENE_HEIGHT})`;
      return `<g transform="${position} scale(${0.7 + (index % 4) * 0.3})" opacity=".9"
      fill="${index % 3 === 0 ? light : '#fff'}">${petals}<circle r="22" fill="${dark}"/></g>`;
    })
    .join('');
}

function drawLanterns({ light, middle, dark }: Palette): string {
  return range(7)
    .map(
      index => `<g transform="translate(${90 + index * 170} ${220 + ((index * 230) % 480)})">
    <path d="M0 -900V170" stroke="${dark}" stroke-width="4"/>
    <rect x="-30" y="-104" width="60" height="208" rx="8" fill="${dark}"/>
    <ellipse rx="80" ry="92" fill="${index % 2 === 0 ? dark : middle}"/>
    <g fill="none" stroke="${light}" stroke-width="3"><ellipse rx="50" ry="92"/><ellipse rx="17" ry="92"/></g>
  </g>`,
    )
    .join('');
}
