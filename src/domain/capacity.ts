import { memoizeByReference } from './memoize';
import type { PlannerData } from './plannerData';

/** Android cannot read back a stored value of more than about 2 MB. */
const MAX_SLICE_BYTE_COUNT = 1_900_000;

const encoder = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return encoder.encode(text).length;
}

function countJsonBytes(value: object): number {
  return countUtf8Bytes(JSON.stringify(value));
}

const getRecordByteCount = memoizeByReference(countJsonBytes);

/** Equals `countJsonBytes(records)`, but serializes only the records that it has not seen. */
function countJsonBytesIncrementally(records: readonly object[]): number {
  const punctuationByteCount = records.length + 1;
  return records.reduce((sum, record) => sum + getRecordByteCount(record), punctuationByteCount);
}

/** Whether one storage key would exceed the limit. Slices shared with `previous` are skipped. */
export function exceedsCapacity(data: PlannerData, previous?: PlannerData): boolean {
  const countBytes = previous ? countJsonBytesIncrementally : countJsonBytes;
  const isOversized = (records: readonly object[] = [], previousRecords?: readonly object[]) =>
    records !== previousRecords && countBytes(records) > MAX_SLICE_BYTE_COUNT;

  if (isOversized([data.profile]) || isOversized(data.goals, previous?.goals)) return true;
  const months = data.dailyGoalsByMonth;
  const previousMonths = previous?.dailyGoalsByMonth ?? {};
  return (
    months !== previousMonths &&
    Object.keys(months).some((month) => isOversized(months[month], previousMonths[month]))
  );
}
