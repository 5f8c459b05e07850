import { z } from 'zod/v3';
import { formatIsoTime } from '../../domain/time/time';
import { ProviderError } from '../../services/ProviderError';

type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** An array whose elements are validated later, one by one. */
export const rowsSchema = z.array(z.unknown());

/** Converts a timestamp to UTC. ECMAScript requires the colon that "+0200" lacks. */
export const timeSchema = z.string().transform((text, context) => {
  const time = Date.parse(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
  if (Number.isNaN(time)) {
    context.addIssue({ code: 'invalid_date' });
    return z.NEVER;
  }
  return formatIsoTime(time);
});

function createValidationError(
  subject: string,
  { issues: [issue] }: z.ZodError,
): ProviderError {
  return new ProviderError(
    'invalidResponse',
    `Invalid ${subject}: ${issue.code} at path "${issue.path.join('.')}"`,
  );
}

/** Throws a ProviderError that names `subject` when `value` is invalid. */
export function parseValue<Output>(
  schema: Schema<Output>,
  value: unknown,
  subject: string,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw createValidationError(subject, result.error);
  }
  return result.data;
}

/**
 * Returns the valid elements of `rows`. Throws when all of them are invalid,
 * so that a changed format is never presented as "nothing found".
 */
export function parseRows<Output>(
  rowSchema: Schema<Output>,
  rows: unknown,
  subject: string,
): Output[] {
  const results = parseValue(rowsSchema, rows, subject).map(row =>
    rowSchema.safeParse(row),
  );
  const validRows = results.flatMap(result =>
    result.success ? [result.data] : [],
  );
  if (validRows.length === 0 && results[0]?.error) {
    throw createValidationError(subject, results[0].error);
  }
  return validRows;
}
