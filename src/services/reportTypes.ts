export interface ReporterOptions {
  dsn: string;
  release: string;
  initialScope: { tags: { system: string } };
}

export interface Reporter {
  captureException: (error: unknown) => unknown;
  addBreadcrumb: (crumb: { category: string; message: string }) => void;
}
