import { createHash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';

interface Palette {
  wall: string;
  table: string;
  glaze: string;
}

/** A pot on a 400-unit square, standing on y = 310. `behind` is drawn first, unglazed. */
interface Shape {
  body: string;
  behind?(glaze: string): string;
}

const PALETTES: Palette[] = [
  { wall: '#F3E3D3', table: '#E2C9B0', glaze: '#C4623F' },
  { wall: '#E2EAF0', table: '#C8D4DD', glaze: '#38618C' },
  { wall: '#F5EBD0', table: '#E5D3A6', glaze: '#3F4A4A' },
  { wall: '#F6E2DF', table: '#E6C6C1', glaze: '#B5656B' },
  { wall: '#EFE9DF', table: '#D9CDBB', glaze: '#D39B3C' },
  { wall: '#E6ECDF', table: '#CBD5C0', glaze: '#62866B' },
];

const line = (path: string, colour: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;
const leaf = (turn: number, scale: number): string =>
  `<path d="M0 0C-30-40-24-90 0-120C24-90 30-40 0 0" fill="${turn % 2 ? '#4F7D57' : '#6F9B6E'}" transform="translate(200 205) rotate(${turn}) scale(${scale})"/>`;
const bud = (x: number, y: number): string =>
  `${line(`M200 150Q200 ${y + 30} ${x} ${y}`, '#6F8B5E', 3)}<circle cx="${x}" cy="${y}" r="11" fill="#E8B84E"/>`;

const SHAPES: Record<string, Shape> = {
  mug: {
    body: 'M116 152q0-8 8-8h132q8 0 8 8v122q0 36-36 36h-76q-36 0-36-36z',
    behind: (glaze) =>
      line('M260 182c62-12 62 92 0 82', glaze, 18) +
      line('M170 122c-14-18 14-26 0-46M210 122c-14-18 14-26 0-46', '#FFFFFF', 6),
  },
  bowl: {
    body: 'M78 196h244c0 56-34 90-78 102v12h-88v-12c-44-12-78-46-78-102z',
    behind: () => line('M190 210 316 122M206 214 334 142', '#9A7350', 6),
  },
  vase: {
    body: 'M176 138h48c-16 44 48 58 48 114 0 30-16 58-40 58h-64c-24 0-40-28-40-58 0-56 64-70 48-114z',
    behind: () => bud(158, 76) + bud(206, 52) + bud(248, 88),
  },
  planter: {
    body: 'M122 194h156v22h-8l-14 82h18v12H126v-12h18l-14-82h-8z',
    behind: () => leaf(-52, 0.9) + leaf(52, 0.9) + leaf(-25, 1.1) + leaf(25, 1.1) + leaf(0, 1.25),
  },
  teapot: {
    body: 'M166 172q6-14 24-16a13 13 0 1 1 20 0q18 2 24 16c62 22 66 112 14 138h-96c-52-26-48-116 14-138z',
    behind: (glaze) =>
      line('M266 204c66-24 66 78 4 70', glaze, 14) + line('M134 266c-44-4-30-56-60-70', glaze, 20),
  },
  plate: {
    body: 'M200 100a105 105 0 1 0 .1 0zM200 132a73 73 0 1 1-.1 0zM200 137a68 68 0 1 0 .1 0z',
  },
  candle: {
    body: 'M134 180h132v114q0 16-16 16H150q-16 0-16-16z',
    behind: () =>
      '<circle cx="200" cy="136" r="52" fill="#FFF6D8" opacity=".7"/><path d="M200 100c26 34 22 62 0 62s-26-28 0-62z" fill="#F2A93B"/>' +
      line('M200 152v30', '#4A3B30', 4),
  },
};
const SHAPE_NAMES = Object.keys(SHAPES);

const SPECKLES = Array.from({ length: 110 }, (_, n) => {
  const [x, y] = [70 + ((n * n * 37) % 263), 100 + ((n * 53) % 211)];
  return `<circle cx="${x}" cy="${y}" r="${1 + (n % 3) * 0.4}"/>`;
}).join('');

function draw({ body, behind }: Shape, { wall, table, glaze }: Palette): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400" width="400" height="400">
<clipPath id="pot"><path d="${body}"/></clipPath>
<linearGradient id="light"><stop stop-color="#FFF" stop-opacity=".05"/><stop offset=".25" stop-color="#FFF" stop-opacity=".25"/><stop offset=".6" stop-opacity="0"/><stop offset="1" stop-opacity=".22"/></linearGradient>
<rect width="400" height="400" fill="${wall}"/>
<path d="M60 290V180a140 140 0 0 1 280 0v110z" fill="#FFF" opacity=".35"/>
<rect y="286" width="400" height="114" fill="${table}"/>
<ellipse cx="214" cy="311" rx="100" ry="10" opacity=".13"/>
${behind?.(glaze) ?? ''}<path d="${body}" fill="${glaze}"/>
<g clip-path="url(#pot)"><path d="M60 280q35-14 70 0t70 0 70 0 70 0v40H60z" fill="#EBDAC2"/><g fill="#33261C" opacity=".3">${SPECKLES}</g></g>
<path d="${body}" fill="url(#light)"/></svg>`;
}

/** Names the picture for a post: the pot that its caption mentions, in the next glaze. */
export function pictureFor(caption: string, turn: number): string {
  const mentioned = SHAPE_NAMES.find((name) => caption.toLowerCase().includes(name));
  return `${mentioned ?? SHAPE_NAMES[turn % SHAPE_NAMES.length]}-${turn % PALETTES.length}`;
}

/** Where a picture is served. */
export function picturePath(picture: string): string {
  return `/pictures/${picture}.svg`;
}

/** Where a username's avatar is served; always the same one. */
export function avatarPath(username: string): string {
  return picturePath(pictureFor('', createHash('sha256').update(username).digest().readUInt32BE()));
}

/** Serves every picture, loadable from any origin as a CDN's would be. */
export function servePictures(server: FastifyInstance): void {
  const pictures = new Map<string, string>(
    Object.entries(SHAPES).flatMap(([name, shape]) =>
      PALETTES.map((palette, index) => [`${name}-${index}.svg`, draw(shape, palette)] as const),
    ),
  );
  server.get<{ Params: { file: string } }>('/pictures/:file', (request, reply) => {
    const svg = pictures.get(request.params.file);
    if (!svg) return reply.callNotFound();
    return reply
      .type('image/svg+xml')
      .header('access-control-allow-origin', '*')
      .header('cross-origin-resource-policy', 'cross-origin')
      .header('cache-control', 'public, max-age=86400')
      .send(svg);
  });
}
