import {blankCanvas} from './canvas';

type Box = [
  color: string,
  x: number,
  y: number,
  width: number,
  height: number,
  radius?: number,
];

const WIDTH = 900;
const HEIGHT = 1200;

/** A box and its twin on the truck's other side. */
const bothSides = ([color, x, y, width, height, radius]: Box): Box[] =>
  [x, WIDTH - x - width].map(left => [color, left, y, width, height, radius]);

const SCENE: Record<string, Box[]> = {
  sky: [['#b9d3ea', 0, 0, WIDTH, 260]],
  warehouse: [
    ['#8d99a8', 0, 240, WIDTH, 560],
    ...bothSides(['#66717f', -40, 440, 170, 360]),
  ],
  ground: [
    ['#4a4f57', 0, 800, WIDTH, 400],
    ['#363a41', 170, 900, 560, 60, 30],
  ],
  trailer: [['#e8ebef', 205, 270, 490, 400, 12]],
  wheels: bothSides(['#15171b', 225, 780, 95, 160, 22]),
  mirrors: bothSides(['#15171b', 170, 430, 38, 115, 12]),
  cab: [['#1f4690', 220, 340, 460, 500, 44]],
  windscreen: [['#18222f', 252, 400, 396, 175, 22]],
  grille: [620, 660, 700].map(y => ['#111a2b', 320, y, 260, 22, 11]),
  bumper: [['#c9ced6', 210, 765, 480, 105, 20]],
  lamps: bothSides(['#fff6cf', 232, 785, 92, 38, 12]),
  plate: [['#ffffff', 375, 812, 150, 38, 5]],
};

/** What the camera always sees, as a data address: a truck in a yard. */
export function drawYard(): string {
  const pen = blankCanvas(WIDTH, HEIGHT);
  for (const [color, x, y, width, height, radius] of Object.values(
    SCENE,
  ).flat()) {
    pen.fillStyle = color;
    pen.beginPath();
    pen.roundRect(x, y, width, height, radius);
    pen.fill();
  }
  return pen.canvas.toDataURL('image/jpeg');
}
