import {object, string} from 'yup';
import {FormRadioGroup} from '../../components/FormRadioGroup';
import {FormSheet} from '../../components/FormSheet';
import {Button, FormTextField} from '../../components/ui';
import {REPORT_REASON_LABELS} from '../../data/reportReasons';
import {useCreateReport} from '../../hooks/useCreateReport';
import {buildTextSchema} from '../../utils/validation';

const MAX_DETAILS_LENGTH = 500;
const INITIAL_VALUES = {reason: '', details: ''};
const REASON_OPTIONS = Object.entries(REPORT_REASON_LABELS).map(
  ([value, title]) => ({value, title}),
);

const reportSchema = object({
  reason: string().required('Choose a reason.'),
  details: buildTextSchema({max: MAX_DETAILS_LENGTH}),
});

/** `target` is `{type: 'review' | 'event' | 'profile' | 'draw', id}`. */
export function ReportSheet({isVisible, target, onClose}) {
  const {mutateAsync: createReport} = useCreateReport();

  return (
    <FormSheet
      isVisible={isVisible}
      title={`Report this ${target?.type}`}
      draftKey={target?.id}
      initialValues={INITIAL_VALUES}
      validationSchema={reportSchema}
      onSubmit={values => createReport({target, ...values})}
      onClose={onClose}>
      {({submitForm, isSubmitting}) => (
        <>
          <FormRadioGroup
            name="reason"
            label="What’s wrong?"
            options={REASON_OPTIONS}
          />
          <FormTextField
            name="details"
            label="Details (optional)"
            hint="Only moderators see your report."
            multiline
            maxCodePoints={MAX_DETAILS_LENGTH}
          />
          <Button
            label="Send report"
            isPending={isSubmitting}
            onPress={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}
