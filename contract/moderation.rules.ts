export const REPORT_TYPES = ['post', 'comment', 'ad', 'message', 'review'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

/** The app sends one of these words, which the console translates. Other callers may write their own reason. */
export const REPORT_REASONS = ['harassment', 'inappropriate', 'confidential', 'spam'] as const;
