import type { ReportInput } from '@shotline/core/moderation/reports';
import type { HttpClient } from './httpClient';

export function submitReport(http: HttpClient, input: ReportInput): Promise<void> {
  return http.post('/reports', input);
}
