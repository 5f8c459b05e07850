// Repeats the layout of a row in ios/Shared/Widgets/RectangularBoard.swift with the real font.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { create } from 'fontkit';
import {
  accessoryLayout,
  fontFamilies,
} from '../../companion/fixtures/contract.json';
import conditionsSnapshot from '../../companion/fixtures/snapshot-conditions.json';
import liveSnapshot from '../../companion/fixtures/snapshot-live.json';
import { ROOT_DIRECTORY } from './projectFiles';

/** The rectangular complication of a 40 mm watch, inside its margins. */
const ROW_WIDTH = 150;
const MIN_DESTINATION_LENGTH = 6;

const { bodySize, captionSize, symbolWidth, spacing, minBadgeWidth } =
  accessoryLayout;
const [medium, bold] = [fontFamilies.medium, fontFamilies.bold].map(name =>
  create(
    readFileSync(path.join(ROOT_DIRECTORY, `src/assets/fonts/${name}.otf`)),
  ),
);
const rows = [liveSnapshot, conditionsSnapshot].flatMap(({ boards }) =>
  boards.flatMap(board => board.rows),
);

function measureText(text, font, size) {
  return text
    ? (font.layout(text, ['tnum']).advanceWidth * size) / font.unitsPerEm
    : 0;
}

function measureStack(widths, gap) {
  return widths.filter(Boolean).reduce((total, width) => total + gap + width);
}

function measureTime({ status, statusText, timeText, delayText }) {
  const widthsByStatus = {
    live: [
      measureText(timeText, bold, bodySize),
      measureText(delayText, bold, captionSize),
    ],
    scheduled: [symbolWidth, measureText(timeText, medium, bodySize)],
    cancelled: [measureText(statusText, bold, captionSize)],
  };
  return measureStack(widthsByStatus[status], spacing / 2);
}

function measureRow(row) {
  const { badge, destination, note, platform } = row;
  const badgeWidth =
    measureStack(
      [symbolWidth, measureText(badge.text, bold, captionSize)],
      spacing / 2,
    ) +
    2 * spacing;
  return measureStack(
    [
      Math.max(minBadgeWidth, badgeWidth),
      measureText(destination, medium, bodySize),
      note && symbolWidth,
      badge.mode === 'train' &&
        platform &&
        measureText(platform.compactText, bold, captionSize) + 2 * spacing,
      measureTime(row),
    ],
    spacing,
  );
}

test('a delayed train with a changed platform leaves room for its whole destination', () => {
  const row = rows.find(({ platform }) => platform?.hasChanged);

  expect(measureRow({ ...row, delayText: '+12' })).toBeLessThan(ROW_WIDTH);
});

test.each(rows)(
  'the row "$spokenLabel" shows the start of its destination',
  row => {
    const destination = `${row.destination.slice(0, MIN_DESTINATION_LENGTH)}…`;

    expect(measureRow({ ...row, destination })).toBeLessThan(ROW_WIDTH);
  },
);
