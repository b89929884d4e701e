import type { Device } from './device';

type DialogServices = Pick<Device, 'pickers' | 'externalApps' | 'printer'>;

const MAX_OPENING_TIME_MS = 2000;

/** Knows whether one of the system's dialogs is open at the app's request. */
export class SystemDialogTracker {
  private pendingCount = 0;
  private lastRequestTime = -Infinity;

  isDialogOpen(): boolean {
    return this.pendingCount > 0 || performance.now() - this.lastRequestTime < MAX_OPENING_TIME_MS;
  }

  async trackDialog<Result>(pendingResult: Promise<Result>): Promise<Result> {
    this.pendingCount++;
    try {
      return await pendingResult;
    } finally {
      this.pendingCount--;
    }
  }

  /** Opening a file or a link is not tracked, because it leaves for another app. */
  wrapServices({ pickers, externalApps, printer }: DialogServices): DialogServices {
    return {
      pickers: {
        pickDocuments: (...args) => this.trackDialog(pickers.pickDocuments(...args)),
        pickPhotos: (...args) => this.trackDialog(pickers.pickPhotos(...args)),
      },
      externalApps: {
        ...externalApps,
        shareFile: (...args) => this.trackDialog(externalApps.shareFile(...args)),
        shareFiles: (...args) => this.trackDialog(externalApps.shareFiles(...args)),
        shareText: (...args) => this.trackRequest(externalApps.shareText(...args)),
      },
      printer: { ...printer, printPdf: (...args) => this.trackRequest(printer.printPdf(...args)) },
    };
  }

  /** For a call that Android resolves before its dialog has opened. */
  private trackRequest(pendingResult: Promise<void>): Promise<void> {
    this.lastRequestTime = performance.now();
    return this.trackDialog(pendingResult);
  }
}
