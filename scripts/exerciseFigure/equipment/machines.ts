import { measureAngle, measureDistance, type Point, transformPoint } from '../geometry';
import type { Leg } from '../limbs';
import type { Skeleton } from '../skeleton';
import { drawCircle, drawGroup, drawLine, drawRectangle } from '../svg';
import { type Equipment, EQUIPMENT_COLORS } from './Equipment';

const { band, frame, highlight, iron, pad, steel } = EQUIPMENT_COLORS;

const TOWER_WIDTH = 32;
const STACK_PLATE_COUNT = 5;
const STACK_PLATE_HEIGHT = 6;
/** The rise of the weight stack per unit of cable. */
const STACK_TRAVEL_RATIO = 0.4;

interface CableMachine {
  towerX: number;
  towerHeight: number;
  pulley: Point;
  attachment: 'hand' | 'ankle';
}

function drawTower({ towerX, towerHeight, pulley }: CableMachine, cableLength: number): string {
  const right = towerX + TOWER_WIDTH;
  const centerX = towerX + TOWER_WIDTH / 2;
  const stackY = 4 + cableLength * STACK_TRAVEL_RATIO;
  return [
    drawLine(
      [
        [centerX, stackY + 1],
        [centerX, towerHeight],
      ],
      1,
      pad,
    ),
    drawLine(
      [
        [towerX, 2],
        [towerX, towerHeight],
        [right, towerHeight],
        [right, 2],
      ],
      4,
      frame,
    ),
    drawRectangle([towerX - 8, 0], [TOWER_WIDTH + 16, 4], 2, frame),
    drawLine([pulley, [towerX, pulley[1]]], 4, frame),
    ...Array.from({ length: STACK_PLATE_COUNT }, (_, index) =>
      drawRectangle(
        [centerX - 11, stackY + index * STACK_PLATE_HEIGHT],
        [22, STACK_PLATE_HEIGHT - 0.8],
        1.5,
        pad,
      ),
    ),
  ].join('');
}

function drawAnkleStrap({ knee, ankle }: Leg): string {
  return drawGroup({ origin: ankle, rotation: measureAngle(knee, ankle) }, [
    drawRectangle([-4, 3.5], [8, 5], 1.2, steel),
  ]);
}

function locateShinPoint({ knee, ankle }: Leg, offset: Point): Point {
  return transformPoint({ origin: ankle, rotation: measureAngle(knee, ankle) }, offset);
}

export function createCableMachine(machine: CableMachine): Equipment {
  const { attachment, pulley } = machine;
  const locateCableEnd = ({ nearArm, nearLeg }: Skeleton): Point =>
    attachment === 'hand' ? nearArm.grip : locateShinPoint(nearLeg, [0, 6]);
  return {
    back: (skeleton) => drawTower(machine, measureDistance(pulley, locateCableEnd(skeleton))),
    middle: (skeleton) =>
      drawLine([pulley, locateCableEnd(skeleton)], 1.1, iron) +
      drawCircle(pulley, 5, iron) +
      drawCircle(pulley, 1.6, highlight),
    front: ({ nearArm, nearLeg }) =>
      attachment === 'hand' ? drawCircle(nearArm.grip, 2.2, iron) : drawAnkleStrap(nearLeg),
  };
}

export function createBand(anchor: Point): Equipment {
  return {
    farHand: ({ farArm }) => drawLine([anchor, farArm.grip], 1.8, `${band}99`),
    nearHand: ({ nearArm }) => drawLine([anchor, nearArm.grip], 1.8, band),
  };
}

/** A lever from the knee to a roller, which is `rollerOffset` in front of the shin. */
export function createLegLever(rollerOffset: number): Equipment {
  const locateRoller = (leg: Leg): Point => locateShinPoint(leg, [rollerOffset, 9]);
  return {
    back: ({ nearLeg }) =>
      drawLine(
        [[nearLeg.knee[0] - 22, nearLeg.knee[1] - 14], nearLeg.knee, locateRoller(nearLeg)],
        4,
        frame,
      ),
    front: ({ nearLeg }) =>
      drawLine([nearLeg.knee, locateRoller(nearLeg)], 2.6, frame) +
      drawCircle(nearLeg.knee, 3.2, frame) +
      drawCircle(locateRoller(nearLeg), 7, steel) +
      drawCircle(locateRoller(nearLeg), 1.8, highlight),
  };
}

/** A plate under the soles, on a carriage that slides along the rail. */
export function createLegPressSled(railStart: Point, railEnd: Point): Equipment {
  return {
    back: () =>
      drawLine([[railStart[0], 2.5], railStart, railEnd, [railEnd[0], 2.5], [0, 2.5]], 5, frame),
    nearHand: ({ nearLeg }) =>
      drawGroup({ origin: nearLeg.ankle, rotation: -nearLeg.pitch }, [
        drawRectangle([-34, -44], [8, 34], 3, steel),
        drawCircle([-12, -31], 17, iron),
        drawCircle([-12, -31], 2.4, highlight),
        drawRectangle([-34, -14], [68, 5], 2, steel),
      ]),
  };
}
