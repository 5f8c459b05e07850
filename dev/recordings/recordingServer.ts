import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  createBodyHandler,
  startLoopbackServer,
  type LoopbackServer,
  type ReceivedRequest,
} from '../testing/loopbackServer';

/** The time at which the responses in motis-local/ were recorded. */
export const RECORDING_TIME = Date.parse('2026-10-09T07:58:00+02:00');

/** An entry of motis-local/index.json. */
export interface IndexedRecording {
  name: string;
  path: string;
  query: Record<string, string>;
  status: number;
}

export interface RecordingServer extends LoopbackServer {
  /**
   * Answers `path` with a file of RECORDINGS_DIRECTORY and its recorded status.
   * A function selects the file for each request.
   */
  serveRecording(
    path: string,
    file: string | ((request: ReceivedRequest) => string),
  ): void;
}

export function getRecordingPath(file: string): string {
  return join(process.env.RECORDINGS_DIRECTORY ?? '', file);
}

export function readRecording(file: string): Buffer {
  return readFileSync(getRecordingPath(file));
}

export function readRecordingIndex(): IndexedRecording[] {
  return JSON.parse(readRecording('motis-local/index.json').toString());
}

export async function startRecordingServer(): Promise<RecordingServer> {
  const server = await startLoopbackServer();
  const statusesByFile = new Map(
    readRecordingIndex().map(({ name, status }) => [
      `motis-local/${name}.json`,
      status,
    ]),
  );
  return {
    ...server,
    serveRecording(path, file) {
      server.setHandler(path, (request, response) => {
        const selectedFile = typeof file === 'string' ? file : file(request);
        const sendRecording = createBodyHandler(
          readRecording(selectedFile),
          statusesByFile.get(selectedFile),
        );
        sendRecording(request, response);
      });
    },
  };
}
