import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import {
  createBodyHandler,
  startLoopbackServer,
} from '../testing/loopbackServer';
import { getRecordingPath, readRecording } from './recordingServer';
import { renderRecordedApp } from './renderRecordedApp';

const CASES_DIRECTORY = '../cases';

/** Waits until a text or label matches each of `patterns`. */
function expectTexts(...patterns) {
  return app => app.runSteps(patterns.map(pattern => ({ waitFor: pattern })));
}

function expectLabels(pattern, expectedCount) {
  return async () => {
    const labels = (await screen.findAllByLabelText(pattern)).map(
      element => element.props.accessibilityLabel,
    );
    expect(labels).toHaveLength(expectedCount);
    expect(new Set(labels).size).toBe(expectedCount);
  };
}

/** The checks of each file, before and after its steps. */
const EXPECTATIONS = {
  'boarding-restrictions-not-shown': {
    after: expectTexts(
      /^Rotterdam Centraal,.*Alleen instappen/,
      /^Antwerpen-Centraal,.*Niet in- of uitstappen/,
    ),
  },
  'cross-border-cancellation-hidden': {
    before: expectTexts('Rijdt niet'),
    after: expectLabels(/naar Düsseldorf Hbf/, 1),
  },
  'disruption-end-contradicts-source': {
    before: expectTexts(/eindtijd onbekend/, /ten minste tot 11:00/),
  },
  'frequency-trip-wrong-vehicle': {
    after: expectTexts('Live positie niet beschikbaar'),
  },
  'headsign-names-passed-stop': {
    before: expectTexts('Busstation, Zeist', 'Utrecht CS'),
    after: expectTexts('Bus 74 naar Busstation, Zeist'),
  },
  'joined-train-listed-twice': {
    before: expectLabels(/naar Rotterdam Centraal/, 1),
  },
  'nearby-foreign-feed-duplicates': { before: expectLabels(/Markt.*lopen/, 1) },
  'night-works-shown-as-continuous': {
    before: expectTexts(/22:00 – 02:00/, 'Geen treinstoringen'),
  },
  'notice-display-separators': {
    before: app =>
      app.runSteps([
        { press: /melding|mededeling/i },
        { waitFor: 'Minder ritten door een storing.' },
      ]),
  },
  'replacement-bus-name-truncated': {
    before: expectTexts('Stopbus vervangt trein', 'Snelbus vervangt trein'),
    after: expectTexts('Stopbus naar Harlingen Haven'),
  },
  'reservation-required-board': {
    before: expectTexts('Reserveren verplicht'),
    after: expectTexts('Jouw halte', 'Reserveren verplicht'),
  },
  'resolved-disruption-counted': { before: expectTexts('Geen treinstoringen') },
  'same-address-two-towns-dropped': { after: expectLabels(/^Kerkstraat 5/, 2) },
  'shortened-trip-board-destination': {
    before: expectTexts('Zwolle', 'Niet naar Groningen'),
  },
  'through-trip-truncated': {
    after: expectTexts('Intercity naar Groningen', /^Groningen, 12:12/),
  },
  'weekend-works-include-monday': {
    before: expectTexts(/za 16 en zo 17 jan/i),
  },
  'works-phases-without-dates': {
    after: expectTexts(
      /12 jan 04:00 tot za 16 jan/,
      /16 jan 04:00 tot zo 24 jan/,
    ),
  },
};

let server;
beforeEach(async () => {
  server = await startLoopbackServer();
});
afterEach(() => server.close());

function renderCase({ clockStartTime, link, position, responses }) {
  for (const [path, body] of Object.entries(responses)) {
    const content = body.base64 ? Buffer.from(body.base64, 'base64') : body;
    server.setHandler(path, createBodyHandler(content));
  }
  const [lat, lon] = position?.split(',').map(Number) ?? [];
  return renderRecordedApp(server, {
    clockStartTime,
    link,
    position: position && { lat, lon },
  });
}

test.each(readdirSync(getRecordingPath(CASES_DIRECTORY)))(
  '%s gives its expected result',
  async file => {
    const testCase = JSON.parse(
      readRecording(`${CASES_DIRECTORY}/${file}`).toString(),
    );
    const expectation = EXPECTATIONS[file.replace('.json', '')];
    expect(expectation).toBeDefined();

    const app = await renderCase(testCase);
    await expectation.before?.(app);
    await app.runSteps(
      testCase.steps.map(step =>
        step.type ? { ...step, into: /./ } : { press: new RegExp(step.press) },
      ),
    );
    await expectation.after?.(app);
  },
);
