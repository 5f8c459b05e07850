import { isValidCoordinate } from 'geolib';
import { z } from 'zod/v3';
import { LINK_PREFIX } from '../../src/domain/links';
import { SCENARIOS } from '../scenarios';

const httpUrlSchema = z
  .string()
  .url()
  .regex(/^https?:/)
  .optional();

const parametersSchema = z.object({
  scenario: z
    .string()
    .default('commuter')
    .transform(name => SCENARIOS.find(scenario => scenario.name === name))
    .refine(scenario => scenario !== undefined),
  clockStartTime: z
    .string()
    // A query string decodes the unescaped "+" of a UTC offset as a space.
    .transform(text => text.replace(' ', '+'))
    .pipe(z.string().datetime({ offset: true }))
    .optional(),
  position: z
    .string()
    .regex(/^-?[\d.]+, *-?[\d.]+$/)
    .transform(text => text.split(',').map(Number))
    .transform(([lat, lon]) => ({ lat, lon }))
    .refine(position => isValidCoordinate(position))
    .optional(),
  link: z.string().startsWith(LINK_PREFIX).optional(),
  fontScale: z.coerce.number().min(0.5).max(4).optional(),
  motisUrl: httpUrlSchema,
  vehiclePositionsUrl: httpUrlSchema,
  disruptionsUrl: httpUrlSchema,
});

export type PreviewParameters = z.infer<typeof parametersSchema>;
type ParameterName = keyof PreviewParameters;

const EXPECTED_FORMATS: Record<ParameterName, string> = {
  scenario: 'the name of a scenario in dev/scenarios, such as freshInstall',
  clockStartTime:
    'an ISO 8601 time with a UTC offset, such as 2027-01-08T09:58:00+01:00',
  position: 'LAT,LON, such as 52.3641,4.8828',
  link: `a percent-encoded link that starts with ${LINK_PREFIX}`,
  fontScale: 'a number from 0.5 to 4',
  motisUrl: 'an http or https URL',
  vehiclePositionsUrl: 'an http or https URL',
  disruptionsUrl: 'an http or https URL',
};

/** Throws an Error that names the first invalid parameter of `query`. */
export function parsePreviewParameters(query: string): PreviewParameters {
  const values = Object.fromEntries(new URLSearchParams(query));
  const result = parametersSchema.safeParse(values);
  if (!result.success) {
    const name = result.error.issues[0].path[0] as ParameterName;
    throw new Error(
      `Invalid query parameter ${name}="${values[name]}". Expected ${EXPECTED_FORMATS[name]}.`,
    );
  }
  return result.data;
}
