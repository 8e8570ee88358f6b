import type { CalendarDate } from '../../../domain/common/dates';
import type { ScannedCode } from '../../../domain/items/barcode';

/** A code has left the view when no frame reports it for this long. Refocusing causes shorter gaps. */
export const VISIBILITY_TIMEOUT_MS = 1500;
/** The time that a restarted camera may take to deliver its first frame. */
const CAMERA_START_MS = 1500;

type VisibleCode = {
  dates: Set<CalendarDate>;
  timer?: ReturnType<typeof setTimeout>;
};

/** The products that are in the camera's view, by barcode. */
export class VisibleCodes {
  private readonly codes = new Map<string, VisibleCode>();

  isEmpty(): boolean {
    return this.codes.size === 0;
  }

  /** A pack's first date is `newDate`. A further date belongs to another pack. */
  recordCode({ barcode, bestBefore }: ScannedCode) {
    const existing = this.codes.get(barcode);
    const visibleCode = existing ?? { dates: new Set<CalendarDate>() };
    const previousDateCount = visibleCode.dates.size;
    if (bestBefore) visibleCode.dates.add(bestBefore);
    this.codes.set(barcode, visibleCode);
    this.restartTimeout(barcode, visibleCode, VISIBILITY_TIMEOUT_MS);

    if (!existing) return 'newPack';
    if (visibleCode.dates.size === previousDateCount) return 'repeat';
    return previousDateCount === 0 ? 'newDate' : 'newPack';
  }

  /** A paused camera reports nothing, which does not mean that a pack has left. */
  pauseTimeouts(): void {
    this.codes.forEach(({ timer }) => clearTimeout(timer));
  }

  resumeTimeouts(): void {
    const delayMs = CAMERA_START_MS + VISIBILITY_TIMEOUT_MS;
    this.codes.forEach((code, barcode) =>
      this.restartTimeout(barcode, code, delayMs),
    );
  }

  private restartTimeout(barcode: string, code: VisibleCode, delayMs: number) {
    clearTimeout(code.timer);
    code.timer = setTimeout(() => this.codes.delete(barcode), delayMs);
  }
}
