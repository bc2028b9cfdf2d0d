export interface PrintJob {
  html: string;
  pageWidthPoints: number;
  pageHeightPoints: number;
}

export interface Printer {
  /** Renders `job` to a temporary PDF file and resolves to its URI. Rejects after a timeout. */
  printToFile(job: PrintJob): Promise<string>;
}
