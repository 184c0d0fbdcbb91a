import { commentReportSchema, dealReportSchema } from '@salgak/common/reports';
import { pick } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { reportStrings } from '../../constants/strings/reports';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useCreateReport } from '../../hooks/useReports';
import { showToast } from '../../stores/toastStore';
import { toOptions } from '../../utils/toOptions';
import { FieldError } from '../controls/FieldError';
import { FormField } from '../controls/FormField';
import { KeyButton } from '../controls/KeyButton';
import { RadioGroup } from '../controls/RadioGroup';
import { Sheet } from '../overlays/Sheet';

const REPORT_SCHEMAS = { deal: dealReportSchema, comment: commentReportSchema };

function ReportForm({ kind, id, reasons, onSent }) {
  const createReport = useCreateReport({ kind, id });
  const { form, submit } = useMutationForm({
    schema: REPORT_SCHEMAS[kind],
    defaultValues: { reason: null, note: '' },
    draftId: `report:${id}`,
    mutation: createReport,
    errorField: 'reason',
    onSuccess() {
      showToast(reportStrings.submitted);
      onSent();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  return (
    <>
      <RadioGroup
        label={reportStrings.reasonLabel}
        options={toOptions(pick(reportStrings.reasons, reasons))}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      <FormField
        control={form.control}
        name="note"
        label={reportStrings.note}
        enterKeyHint="done"
      />
      <KeyButton label={reportStrings.submit} isLoading={createReport.isPending} onPress={submit} />
    </>
  );
}

/** Reports the deal or comment `id` for one of `reasons`. `kind` is 'deal' or 'comment'. */
export function ReportSheet({ kind, id, reasons, isOpen, onClose }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={reportStrings.titles[kind]}>
      <ReportForm kind={kind} id={id} reasons={reasons} onSent={onClose} />
    </Sheet>
  );
}
