import { z } from 'zod/v3';
import type { Coordinates, TripStop } from '../../domain/types';
import { isIsoTime } from './commonSchemas';

type Validator = (value: unknown) => boolean;

function isText(value: unknown): boolean {
  return typeof value === 'string';
}

function isBoolean(value: unknown): boolean {
  return typeof value === 'boolean';
}

function allowNull(isValid: Validator): Validator {
  return value => value === null || isValid(value);
}

/** The compiler requires a validator for each field of `Shape`. */
function createObjectValidator<Shape>(
  validators: Record<keyof Shape, Validator>,
): Validator {
  const fields = Object.keys(validators) as (keyof Shape)[];
  return value =>
    typeof value === 'object' &&
    value !== null &&
    fields.every(field => validators[field]((value as Shape)[field]));
}

const isTripStop = createObjectValidator<TripStop>({
  name: isText,
  stopId: allowNull(isText),
  coordinates: allowNull(
    createObjectValidator<Coordinates>({
      lat: Number.isFinite,
      lon: Number.isFinite,
    }),
  ),
  time: isIsoTime,
  expectedTime: allowNull(isIsoTime),
  departureTime: isIsoTime,
  expectedDepartureTime: allowNull(isIsoTime),
  platform: allowNull(isText),
  plannedPlatform: allowNull(isText),
  cancelled: isBoolean,
  canBoard: isBoolean,
  canAlight: isBoolean,
});

/**
 * Saved journeys hold thousands of stops, which are validated before the first
 * screen. z.object would allocate several objects for each of their fields.
 */
export const tripStopsSchema = z.custom<TripStop[]>(
  value => Array.isArray(value) && value.every(isTripStop),
);
