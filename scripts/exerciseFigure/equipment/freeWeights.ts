import type { Point, Transform } from '../geometry';
import type { Arm } from '../limbs';
import { drawCircle, drawGroup, drawPath, drawRectangle, drawStroke } from '../svg';
import { type Equipment, EQUIPMENT_COLORS } from './Equipment';

const { iron, steel, frame, highlight, pad } = EQUIPMENT_COLORS;

const PLATE_RADIUS = 24;
const KETTLEBELL_HANDLE_PATH = 'M-6 -13C-9 -4 -7 0 0 0C7 0 9 -4 6 -13';
const KETTLEBELL_BODY_PATH = 'M-6 -29A11 11 0 1 0 6 -29Z';

function drawDumbbellSide(transform: Transform, color: string): string {
  return drawGroup(transform, [
    drawRectangle([-16.5, -1.6], [33, 3.2], 1.2, frame),
    drawRectangle([-15, -8], [8.5, 16], 2.8, color),
    drawRectangle([6.5, -8], [8.5, 16], 2.8, color),
  ]);
}

function drawPlate(center: Point, radius: number, color: string): string {
  return [
    drawCircle(center, radius, color),
    drawCircle(center, radius * 0.76, `${highlight}55`),
    drawCircle(center, radius * 0.76 - 1, color),
    drawCircle(center, 2.4, highlight),
  ].join('');
}

function drawKettlebell({ grip, handAngle }: Arm): string {
  return drawGroup({ origin: grip, rotation: handAngle }, [
    drawStroke(KETTLEBELL_HANDLE_PATH, 3, pad),
    drawPath(KETTLEBELL_BODY_PATH, pad),
  ]);
}

/** One dumbbell in the near hand, with the palm facing the body. */
export const SINGLE_DUMBBELL: Equipment = {
  nearHand: ({ nearArm }) =>
    drawDumbbellSide({ origin: nearArm.grip, rotation: nearArm.handAngle }, steel),
};

export const NEUTRAL_GRIP_DUMBBELLS: Equipment = {
  ...SINGLE_DUMBBELL,
  farHand: ({ farArm }) =>
    drawDumbbellSide({ origin: farArm.grip, rotation: farArm.handAngle }, pad),
};

/** Dumbbells whose handles point at the viewer. */
export const END_ON_DUMBBELLS: Equipment = {
  farHand: ({ farArm }) => drawPlate(farArm.grip, 9, steel),
  front: ({ nearArm }) => drawPlate(nearArm.grip, 9, pad),
};

export const GOBLET_DUMBBELL: Equipment = {
  nearHand: ({ nearArm: { grip } }) =>
    drawDumbbellSide({ origin: [grip[0] + 1, grip[1] - 3], rotation: 90 }, iron),
};

export const BARBELL: Equipment = {
  front: ({ nearArm }) => drawPlate(nearArm.grip, PLATE_RADIUS, iron),
};

/** Omits the near plate, which would hide the head or the hips. */
export const CUTAWAY_BARBELL: Equipment = {
  back: ({ nearArm }) => drawPlate(nearArm.grip, PLATE_RADIUS, steel),
  front: ({ nearArm }) =>
    drawCircle(nearArm.grip, 3, iron) + drawCircle(nearArm.grip, 1.7, highlight),
};

export const KETTLEBELL: Equipment = { nearHand: ({ nearArm }) => drawKettlebell(nearArm) };
