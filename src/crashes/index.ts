import type { Readable } from '@/lib/readable';
import type { Phone, Unsubscribe } from '@/phone';
import type { Stores } from '@/stores';
import type { CrashLog, CrashReport } from '@/stores/crashes';

import { describeError } from './describe';

const MOST_REPORTS = 10;

export interface CrashReports {
  reports: Readable<CrashLog>;
  /** Never rejects. Settles once the report is stored, so that the process may then end. */
  record(error: unknown): Promise<void>;
  clear(): void;
}

interface CrashContext {
  phone: Pick<Phone, 'clock' | 'identity' | 'crashes'>;
  stores: Pick<Stores, 'crashes' | 'saving'>;
  own(stop: Unsubscribe): void;
}

function detailsOf({ appVersion, system, type, frames }: CrashReport): string {
  const stack = frames.map((frame) => `    at ${frame}`);
  return [`Eyot ${appVersion} on ${system}`, type, ...stack].join('\n');
}

/** Keeps the latest crashes on the phone. One that happens again replaces its earlier report. */
export function openCrashReports({ phone, stores, own }: CrashContext): CrashReports {
  async function record(error: unknown): Promise<void> {
    const { version: appVersion, system } = phone.identity;
    const report = { at: phone.clock.now(), ...describeError(error), appVersion, system };
    const { reports } = stores.crashes.getState();
    const others = reports.filter((other) => detailsOf(other) !== detailsOf(report));
    stores.crashes.setState({ reports: [report, ...others].slice(0, MOST_REPORTS) });
    await stores.saving.flush();
  }

  own(phone.crashes.subscribe(record));
  return { reports: stores.crashes, record, clear: () => stores.crashes.setState({ reports: [] }) };
}

/** The text that the owner can read and share. */
export function crashReportText(reports: CrashReport[]): string {
  return reports
    .map((report) => `${new Date(report.at).toISOString()}\n${detailsOf(report)}`)
    .join('\n\n');
}
