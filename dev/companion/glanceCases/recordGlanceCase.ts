import { convertToEpochSeconds } from '../../../src/companion/snapshot/payloadTime';
import { updateWatch } from '../../../src/companion/updateCompanions';
import { storeSnapshot } from '../../../src/companion/widgets/widgetStore';
import type { Coordinates, Favourite } from '../../../src/domain/types';
import { createClosedPhone } from '../createClosedPhone';

export interface GlanceCase {
  description: string;
  /** ISO 8601 */
  time: string;
  position: Coordinates | null;
  favourites: Favourite[];
  /** Has the keys of ResponseBodies. An undefined response fails. */
  responses: Record<string, unknown>;
}

/** Returns the inputs of a glance with the phone's result, which the Swift reader must equal. */
export async function recordGlanceCase(
  glanceCase: GlanceCase,
): Promise<object> {
  const { description, time, favourites, responses } = glanceCase;
  const nowEpochSeconds = convertToEpochSeconds(Date.parse(time));
  const position = glanceCase.position && {
    ...glanceCase.position,
    epochSeconds: nowEpochSeconds,
  };
  const responseBodies = Object.fromEntries(
    Object.entries(responses).map(([key, body]) => [key, JSON.stringify(body)]),
  );
  const phone = createClosedPhone({ favourites });
  const { dataLayer } = phone;
  phone.setEnvironment(Date.parse(time), responseBodies);
  await dataLayer.hydration;
  await storeSnapshot(dataLayer);
  await updateWatch(dataLayer);
  const expectedReplyJson = await phone.sendWatchRequest({
    type: 'glance',
    position,
  });
  dataLayer.queryClient.clear();
  return {
    description,
    nowEpochSeconds,
    position,
    stateJson: phone.getSentStates()[0],
    responseBodies,
    expectedUrls: phone.requestedUrls,
    expectedReplyJson,
  };
}
