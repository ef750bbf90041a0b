import { reportInputSchema, type ReportTarget, type ReportTargetType } from '@shotline/core/moderation/reports';
import { t } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import type { MenuAction } from '@/components/ActionMenu';
import { TextField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/Sheet';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { submitReport } from '@/services/reports';
import { showToast } from '@/stores/feedbackStore';

const useReportStore = create<{ target: ReportTarget | null }>(() => ({ target: null }));

function closeReportDialog(): void {
  useReportStore.setState({ target: null });
}

/** The menu action that opens the report dialog. */
export function createReportAction(targetType: ReportTargetType, targetId: string): MenuAction {
  return {
    label: t(`report.titles.${targetType}`),
    icon: Flag,
    onPress: () => useReportStore.setState({ target: { targetType, targetId } }),
  };
}

/** Mount it once. */
export function ReportDialog(): ReactNode {
  const { target } = useReportStore();
  const http = useHttpClient();
  if (!target) return null;
  return (
    <Sheet title={t(`report.titles.${target.targetType}`)} subtitle={t('report.subtitle')} onClose={closeReportDialog}>
      <Form
        initialValues={{ reason: '' }}
        schema={reportInputSchema}
        toPayload={({ reason }) => ({ ...target, reason: reason.trim() })}
        onSubmit={async (input) => {
          await submitReport(http, input);
          closeReportDialog();
          showToast(t('report.sent'));
        }}
        draftKey={`report/${target.targetId}`}
      >
        <TextField name="reason" label={t('report.reason')} multiline />
        <SubmitButton label={t('report.send')} />
      </Form>
    </Sheet>
  );
}
