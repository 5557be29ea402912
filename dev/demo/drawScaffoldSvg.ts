const GROUND_Y = 800;
const LEFT_X = 190;
const BAY_WIDTH = 164;
const BAY_COUNT = 5;
const LIFT_HEIGHT = 150;
const LIFT_COUNT = 4;
const RIGHT_X = LEFT_X + BAY_COUNT * BAY_WIDTH;
const TOP_Y = GROUND_Y - LIFT_COUNT * LIFT_HEIGHT;

const PALETTES = [
  { sky: '#5FA3E6', horizon: '#DCEEFB', wall: '#A9553B', mortar: '#C2846C', net: '#1F6FD0' },
  { sky: '#8496AD', horizon: '#E4E8EE', wall: '#CDB283', mortar: '#E0CDA8', net: '#159462' },
  { sky: '#6683C4', horizon: '#FBD9AE', wall: '#6E4A45', mortar: '#8E706A', net: '#F08A24' },
] as const;

/** The whole elevation, the ladder bay, the top lift and the base plates. */
const VIEW_BOXES = ['0 0 1200 900', '90 330 680 510', '560 40 600 450', '660 510 440 330'] as const;

export const SVG_VARIANT_COUNT = PALETTES.length * VIEW_BOXES.length;

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawRectangle(x: number, y: number, width: number, height: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="1.5" fill="${fill}"/>`;
}

function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" stroke="${color}" stroke-width="${width}" fill="none"/>`;
}

function drawTube(path: string, width = 7): string {
  return (
    drawLine(path, '#59636E', width) +
    drawLine(path, '#B4BEC8', width - 2) +
    drawLine(path, '#EEF2F6', 1.5)
  );
}

function drawWindow(x: number, y: number): string {
  return (
    drawRectangle(x - 6, y - 10, 84, 10, '#DAD3C4') +
    drawRectangle(x, y, 72, 84, '#F4F2EC') +
    drawRectangle(x + 4, y + 4, 64, 76, 'url(#glass)') +
    drawLine(`M${x + 36} ${y}v84M${x} ${y + 30}h72`, '#F4F2EC', 3) +
    drawRectangle(x - 5, y + 84, 82, 6, '#DAD3C4')
  );
}

function drawBuilding(): string {
  const width = RIGHT_X - LEFT_X - 40;
  return (
    drawRectangle(LEFT_X + 560, TOP_Y - 140, 64, 80, 'url(#brick)') +
    `<path d="M${LEFT_X} ${TOP_Y}l110 -96H${RIGHT_X - 110}l110 96z" fill="#414B5A"/>` +
    drawRectangle(LEFT_X + 20, TOP_Y, width, GROUND_Y - TOP_Y, 'url(#brick)') +
    repeatShape(LIFT_COUNT, (liftIndex) => {
      const y = TOP_Y + liftIndex * LIFT_HEIGHT;
      const windows = repeatShape(BAY_COUNT, (bayIndex) =>
        drawWindow(LEFT_X + 46 + bayIndex * BAY_WIDTH, y + 36),
      );
      return windows + drawRectangle(LEFT_X + 20, y, width, 70, 'url(#shade)');
    })
  );
}

function drawLift(liftIndex: number): string {
  const y = TOP_Y + liftIndex * LIFT_HEIGHT;
  const isEven = liftIndex % 2 === 0;
  const ladderX = LEFT_X + BAY_WIDTH + (isEven ? 30 : 100);
  const braceX = LEFT_X + BAY_WIDTH * (isEven ? 3 : 4);
  return [
    drawLine(`M${ladderX} ${y - 56}v206m28 0v-206`, '#F2B91F', 4),
    repeatShape(10, (index) => drawLine(`M${ladderX} ${y - 44 + index * 20}h28`, '#D99C0B', 3)),
    drawRectangle(LEFT_X - 8, y - 22, RIGHT_X - LEFT_X + 16, 15, '#E2B877'),
    drawRectangle(LEFT_X - 14, y - 8, RIGHT_X - LEFT_X + 28, 7, '#A67B3E'),
    drawLine(`M${LEFT_X} ${y - 17}H${RIGHT_X}M${LEFT_X} ${y - 12}H${RIGHT_X}`, '#CFA05A', 0.8),
    ...[4, -44, -72].map((offset) => drawTube(`M${LEFT_X - 26} ${y + offset}H${RIGHT_X + 26}`, 6)),
    drawTube(`M${braceX} ${y + 4}l${isEven ? BAY_WIDTH : -BAY_WIDTH} ${LIFT_HEIGHT - 10}`, 6),
  ].join('');
}

function drawStandard(standardIndex: number): string {
  const x = LEFT_X + standardIndex * BAY_WIDTH;
  const drawCouplers = (liftIndex: number): string =>
    [-1, -49, -77]
      .map((offset) => TOP_Y + liftIndex * LIFT_HEIGHT + offset)
      .map(
        (y) =>
          drawRectangle(x - 6, y, 12, 10, '#A98C45') + drawRectangle(x + 5, y + 3, 5, 4, '#59636E'),
      )
      .join('');
  return (
    drawRectangle(x - 34, GROUND_Y + 12, 68, 8, '#C79A58') +
    drawTube(`M${x} ${TOP_Y - 100}V${GROUND_Y + 10}`) +
    drawRectangle(x - 13, GROUND_Y + 8, 26, 4, '#59636E') +
    drawRectangle(x - 6, GROUND_Y - 112, 12, 92, '#FFC629') +
    repeatShape(LIFT_COUNT, drawCouplers)
  );
}

/** Returns an SVG of 1200 by 900 pixels. `variantIndex` selects the colours and the view. */
export function drawScaffoldSvg(variantIndex: number): string {
  const { sky, horizon, wall, mortar, net } =
    PALETTES[variantIndex % PALETTES.length] ?? PALETTES[0];
  const viewBox = VIEW_BOXES[variantIndex % VIEW_BOXES.length] ?? VIEW_BOXES[0];
  const drawGradient = (id: string, topColor: string, bottomColor: string): string =>
    `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="${viewBox}">
    ${drawGradient('sky', sky, horizon)}
    ${drawGradient('glass', '#22354D', sky)}
    ${drawGradient('shade', '#00000066', '#00000000')}
    ${drawGradient('ground', '#9A958C', '#68655F')}
    <pattern id="brick" width="24" height="16" patternUnits="userSpaceOnUse">
      <path d="M0 0h24v16H0z" fill="${wall}"/>${drawLine('M0 .5h24M0 8.5h24M6 0v8M18 8v8', mortar, 1)}
    </pattern>
    <pattern id="net" width="4" height="4" patternUnits="userSpaceOnUse">
      <path d="M0 0h4v4H0z" fill="${net}" opacity=".3"/>${drawLine('M0 2h4M2 0v4', net, 0.5)}
    </pattern>
    ${drawRectangle(-5, -5, 1210, GROUND_Y + 10, 'url(#sky)')}
    <path d="M30 130a34 34 0 0 1 52-36 46 46 0 0 1 86 6 24 24 0 0 1 26 30zM1020 84a26 26 0 0 1 40-28 36 36 0 0 1 68 4 20 20 0 0 1 22 24z" fill="#fff" opacity=".7"/>
    ${repeatShape(14, (index) => drawRectangle(index * 88 - 10, 470 + ((index * 67) % 170), 80, 340, '#51648033'))}
    ${drawBuilding()}
    ${drawRectangle(-5, GROUND_Y, 1210, 105, 'url(#ground)')}
    ${repeatShape(LIFT_COUNT, drawLift)}
    ${drawRectangle(RIGHT_X - BAY_WIDTH, TOP_Y - 72, BAY_WIDTH, 3 * LIFT_HEIGHT + 76, 'url(#net)')}
    ${repeatShape(BAY_COUNT + 1, drawStandard)}
  </svg>`;
}
