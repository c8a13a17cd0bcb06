import {
  createSheet,
  drawNotes,
  drawTable,
  drawTitleBlock,
  drawViewTitle,
} from './sheet.js';
import { createView, FINE_LINE, HIDDEN_LINE, THIN_LINE } from './view.js';

const WALL_STYLE = { fillGray: 0.72 };
const COUNTERTOP_STYLE = { ...THIN_LINE, fillGray: 0.93 };
const WALL_THICKNESS = 6;
const DOOR_WIDTH = 36;
const [PLAN_WIDTH, PLAN_DEPTH, ROOM_FRONT] = [480, 300, 156];

const ROOMS = [
  { name: 'EXAM', number: '102', left: 0, right: 108, counterWidth: 72 },
  { name: 'EXAM', number: '103', left: 114, right: 222, counterWidth: 72 },
  {
    name: 'BREAK ROOM',
    number: '104',
    left: 228,
    right: 354,
    counterWidth: 126,
  },
  { name: 'LAB', number: '105', left: 360, right: 480, counterWidth: 120 },
];

function drawRoomTag(view, [x, y], { name, number }) {
  view.drawLabel(name, [x, y + 10], { size: 10, weight: 'bold' });
  view.drawRect([x - 11, y - 3.5, x + 11, y + 7], THIN_LINE);
  view.drawLabel(number, [x, y - 0.5], { size: 9 });
}

function drawCounter(view, left, width) {
  view.drawRect(
    [left, PLAN_DEPTH - 25, left + width, PLAN_DEPTH],
    COUNTERTOP_STYLE,
  );
  view.drawLine(
    [left, PLAN_DEPTH - 13],
    [left + width, PLAN_DEPTH - 13],
    HIDDEN_LINE,
  );
  view.drawRect(
    [left + 34, PLAN_DEPTH - 21, left + 56, PLAN_DEPTH - 6],
    THIN_LINE,
  );
  view.drawCircle([left + 45, PLAN_DEPTH - 14.5], 1.25);
}

function drawRoom(view, room) {
  const { left, right, counterWidth } = room;
  const hinge = [left + 6, ROOM_FRONT];
  const latch = [hinge[0] + DOOR_WIDTH, ROOM_FRONT];
  const wallBottom = ROOM_FRONT - WALL_THICKNESS;
  view.drawRect([left, wallBottom, ...hinge], WALL_STYLE);
  view.drawRect([latch[0], wallBottom, right, ROOM_FRONT], WALL_STYLE);
  view.drawRect(
    [right, wallBottom, right + WALL_THICKNESS, PLAN_DEPTH],
    WALL_STYLE,
  );
  view.drawRect(
    [...hinge, hinge[0] + 1.75, ROOM_FRONT + DOOR_WIDTH],
    THIN_LINE,
  );
  view.drawArc(hinge, latch, 90, FINE_LINE);
  drawCounter(view, left, counterWidth);
  view.drawHorizontalChain([left, left + 45, left + counterWidth], {
    from: PLAN_DEPTH - 25,
    at: PLAN_DEPTH - 42,
  });
  drawRoomTag(view, [(left + right) / 2, 216], room);
}

function drawReception(view) {
  const deskOutline = [
    [288, 0],
    [318, 0],
    [318, 66],
    [432, 66],
    [432, 96],
    [288, 96],
  ];
  view.drawPath(deskOutline, { ...COUNTERTOP_STYLE, isClosed: true });
  view.drawLine([300, 0], [300, 96], FINE_LINE);
  for (const x of [348, 402]) view.drawCircle([x, 52], 9);
  view.drawHorizontalChain([288, 432, 480], { from: 96, at: 112 });
  view.drawVerticalChain([0, 96, 150], {
    from: 288,
    at: 270,
    texts: { 1: `4'-6" CLR` },
  });
  drawRoomTag(view, [390, 18], { name: 'RECEPTION', number: '101' });
}

function drawWaitingArea(view) {
  for (let x = 0; x < 144; x += 24)
    view.drawRect([x, 0, x + 24, 20], COUNTERTOP_STYLE);
  view.drawHorizontalChain([0, 144], { from: 20, at: 34 });
  view.drawLeader('BUILT-IN BENCH', [136, 12], [160, 48]);
  drawRoomTag(view, [120, 86], { name: 'WAITING', number: '100' });
}

function drawPlan(sheet) {
  const view = createView(sheet, { origin: [126, 198], ratio: 48 });
  for (const rect of [
    [-6, -6, 0, PLAN_DEPTH],
    [-6, PLAN_DEPTH, PLAN_WIDTH + 6, PLAN_DEPTH + 6],
    [PLAN_WIDTH, -6, PLAN_WIDTH + 6, 150],
    [0, -6, 180, 0],
    [252, -6, PLAN_WIDTH, 0],
  ]) {
    view.drawRect(rect, WALL_STYLE);
  }
  ROOMS.forEach(room => drawRoom(view, room));
  drawReception(view);
  drawWaitingArea(view);
  for (const { left, right } of ROOMS) {
    view.drawHorizontalChain([left, right], { from: 306, at: 324 });
  }
  view.drawHorizontalChain([0, PLAN_WIDTH], { from: 306, at: 342 });
  view.drawHorizontalChain([0, 180, 252, PLAN_WIDTH], { from: -6, at: -24 });
  view.drawVerticalChain([0, ROOM_FRONT, PLAN_DEPTH], { from: -6, at: -24 });
  view.drawVerticalChain([0, PLAN_DEPTH], { from: -6, at: -42 });
  drawViewTitle(sheet, [108, 114], {
    number: '1',
    title: 'CASEWORK PLAN, LEVEL 1',
    scale: `1/4" = 1'-0"`,
  });
}

export function createPlanSheet() {
  const sheet = createSheet();
  drawTitleBlock(sheet, { title: 'CASEWORK PLAN', number: 'MW-101' });
  drawPlan(sheet);
  drawTable(
    sheet,
    714,
    [912, 956, 1076, 1126, 1182],
    [
      ['ROOM', 'CASEWORK', 'LENGTH', 'SHEET'],
      ['100', 'WAITING BENCH', `12'-0"`, 'MW-101'],
      ['101', 'RECEPTION DESK', `12'-0"`, 'MW-301'],
      ['102', 'EXAM SINK UNIT', `6'-0"`, 'MW-401'],
      ['103', 'EXAM SINK UNIT', `6'-0"`, 'MW-401'],
      ['104', 'BREAK ROOM RUN', `10'-6"`, 'MW-201'],
      ['105', 'LAB COUNTER', `10'-0"`, 'MW-101'],
    ],
  );
  drawNotes(sheet, [912, 528], 'GENERAL NOTES', [
    'A.  VERIFY DIMENSIONS MARKED VIF BEFORE CUTTING.',
    'B.  DIMENSIONS ARE TO THE FINISHED FACE OF WALL.',
    'C.  SCRIBE FILLERS AND TOPS TO THE WALLS ON SITE.',
    'D.  IN-WALL BLOCKING BY THE GENERAL CONTRACTOR.',
    'E.  SINKS AND FAUCETS BY THE PLUMBING CONTRACTOR.',
  ]);
  drawNotes(sheet, [912, 402], 'FINISHES', [
    'PL-1  PLASTIC LAMINATE, NATURAL MAPLE',
    'ML-1  WHITE MELAMINE, ALL INTERIORS',
    'SS-1  SOLID SURFACE, WARM WHITE',
    'WD-1  WHITE OAK, CLEAR MATTE FINISH',
  ]);
  return sheet;
}
