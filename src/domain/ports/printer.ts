export type PrintJob = Readonly<{
  html: string;
  fileName: string;
  /** In whole points. */
  pageSize: Readonly<{ width: number; height: number }>;
}>;

export interface Printer {
  /** Renders `job.html` to a PDF and opens the share sheet on it. */
  sharePdf(job: PrintJob): Promise<void>;
}
