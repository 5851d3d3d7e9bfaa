import type { Instant } from '@payday/rules/zones';
import { bigint, customType, uuid } from 'drizzle-orm/pg-core';

export const INSTANT_TYPE = 'timestamp with time zone';

export const toInstant = (value: string | Date): Instant => new Date(value).toISOString();

export const instant = customType<{ data: Instant; driverData: string | Date }>({
  dataType: () => INSTANT_TYPE,
  fromDriver: toInstant,
});

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** The order in which rows were written. Two can share a time, and a clock can be set back. */
export const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
