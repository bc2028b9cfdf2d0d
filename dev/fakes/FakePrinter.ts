import type { FileStore } from '../../src/services/FileStore';
import type { Printer, PrintJob } from '../../src/services/Printer';

/** Writes the job's HTML where the phone would write the PDF. */
export class FakePrinter implements Printer {
  readonly jobs: PrintJob[] = [];
  /** If set, every job rejects with it. */
  error: Error | null = null;
  private readonly files: FileStore;

  constructor(files: FileStore) {
    this.files = files;
  }

  printToFile(job: PrintJob): Promise<string> {
    if (this.error) return Promise.reject(this.error);
    this.jobs.push(job);
    return this.files.writeTextFile(`print-${this.jobs.length}.pdf`, job.html);
  }
}
