// Applies the selection rules of docs/widgets-and-watch.md, as Swift and Kotlin do.
import {
  formatCountdown,
  getCountdownMinutes,
} from '../../../src/i18n/formatTime';
import { MOMENTS } from '../simulatedDay/moments';
import { runSimulatedDay } from '../simulatedDay/runSimulatedDay';

function findNewestSource(sources) {
  const getTime = source => source.updatedAt?.epochSeconds ?? 0;
  return sources.reduce((newest, source) =>
    getTime(source) > getTime(newest) ? source : newest,
  );
}

function describeBoard(board, disruptions, rowCount, now) {
  const lines = board.rows
    .filter(row => now < row.expiryEpochSeconds)
    .slice(0, rowCount)
    .map(row =>
      [
        row.badge.text,
        row.destination,
        row.timeText,
        row.platform?.compactText,
        row.statusText,
      ]
        .filter(Boolean)
        .join(' '),
    );
  return {
    stopName: board.stop.name,
    updateText: board.updatedAt.clockText,
    isFavourite: false,
    isStale: now >= board.updatedAt.staleEpochSeconds,
    hasRefreshError: board.refreshErrorText !== null,
    lines: lines.length > 0 ? lines : [board.outOfDateText],
    disruptionCount:
      now < disruptions.expiryEpochSeconds ? disruptions.count : null,
  };
}

function describeGlance(reply, snapshot, now) {
  const isFavourite = now >= (reply.positionExpiryEpochSeconds ?? 0);
  const { key } = isFavourite ? snapshot.boards[0] : reply.board;
  const board = findNewestSource(
    [reply.board, ...snapshot.boards].filter(item => item.key === key),
  );
  const disruptions = findNewestSource([
    reply.disruptions,
    snapshot.disruptions,
  ]);
  return { ...describeBoard(board, disruptions, 3, now), isFavourite };
}

function describeJourney({ updatedAt, warningText, steps }, now) {
  const step = steps.find(({ endEpochSeconds }) => now < endEpochSeconds);
  const times = [step.countdownEpochSeconds * 1000, now * 1000] as const;
  return {
    updateText: updatedAt.clockText,
    warningText,
    stepText: step.text,
    countdownText:
      getCountdownMinutes(...times) === null ? null : formatCountdown(...times),
    platformText: step.platform?.text ?? null,
    fallbackText: step.fallbackText,
    isAlertDue: now >= (step.alertEpochSeconds ?? Infinity),
  };
}

let recordedMoments;

beforeAll(async () => {
  recordedMoments = await runSimulatedDay();
});

test.each(MOMENTS.map((moment, index) => ({ ...moment, index })))(
  '$time: $description',
  ({ index, expected }) => {
    const {
      nowEpochSeconds: now,
      journeyId,
      journeyReplyJson,
    } = recordedMoments[index];
    const readLatestPayload = fieldName =>
      JSON.parse(
        recordedMoments
          .slice(0, index + 1)
          .findLast(moment => moment[fieldName])[fieldName],
      );
    const snapshot = readLatestPayload('snapshotJson');
    const state = readLatestPayload('stateJson');
    const journey =
      JSON.parse(journeyReplyJson)?.journey ??
      state.journeys.find(({ id }) => id === journeyId);

    expect({
      widget: describeBoard(snapshot.boards[0], snapshot.disruptions, 4, now),
      glance: describeGlance(
        readLatestPayload('glanceReplyJson'),
        state.snapshot,
        now,
      ),
      journey: journey ? describeJourney(journey, now) : null,
    }).toEqual(expected);
  },
);
