import { z } from 'zod';

/** Keeps the stored report under the size limit of one value. */
const MAX_REPORTED_RECORD_COUNT = 2000;

export const damagedRecordSchema = z.object({
  /** A name in `RECORD_KINDS`, or `preferences`. */
  kind: z.string(),
  /** The name that the user gave the record, when it is still known. */
  name: z.string().optional(),
});

/** The records that were set aside because they could not be read. */
export const damageReportSchema = z.object({
  records: z.array(damagedRecordSchema),
  /** False until the user has seen the latest addition. */
  isAcknowledged: z.boolean(),
});

export type DamagedRecord = z.infer<typeof damagedRecordSchema>;
export type DamageReport = z.infer<typeof damageReportSchema>;

export const EMPTY_DAMAGE_REPORT: DamageReport = {
  records: [],
  isAcknowledged: true,
};

export function addToDamageReport(
  report: DamageReport,
  records: readonly DamagedRecord[],
): DamageReport {
  if (records.length === 0) return report;
  return {
    records: [...report.records, ...records].slice(-MAX_REPORTED_RECORD_COUNT),
    isAcknowledged: false,
  };
}
