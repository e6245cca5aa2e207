import { memoizeByReference } from './memoize';
import type { PlannerData } from './plannerData';

/** Android cannot read back a stored value of more than about 2 MB. */
export const MAX_SLICE_BYTE_COUNT = 1_900_000;

const encoder = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return encoder.encode(text).length;
}

// Cached per record, so that a change serializes only the records that it created.
const getRecordByteCount = memoizeByReference((record: object) =>
  countUtf8Bytes(JSON.stringify(record)),
);

function isOversized(records: readonly object[]): boolean {
  const punctuationByteCount = records.length + 1;
  const byteCount = records.reduce(
    (sum, record) => sum + getRecordByteCount(record),
    punctuationByteCount,
  );
  return byteCount > MAX_SLICE_BYTE_COUNT;
}

/** Whether one storage key would exceed the limit. Slices shared with `previous` are skipped. */
export function exceedsCapacity(data: PlannerData, previous?: PlannerData): boolean {
  if (isOversized([data.profile])) return true;
  if (data.goals !== previous?.goals && isOversized(data.goals)) return true;
  if (data.dailyGoalsByMonth === previous?.dailyGoalsByMonth) return false;
  return Object.entries(data.dailyGoalsByMonth).some(
    ([month, items]) => items !== previous?.dailyGoalsByMonth[month] && isOversized(items),
  );
}
