import {object} from 'yup';
import {FormSheet} from '../../components/FormSheet';
import {Button, Chip, FormTextField, Row, Text} from '../../components/ui';
import {spacing} from '../../theme';
import {buildTextSchema} from '../../utils/validation';

const MAX_REASON_LENGTH = 500;
const INITIAL_VALUES = {reason: ''};

const optionalReason = buildTextSchema({max: MAX_REASON_LENGTH});
const optionalSchema = object({reason: optionalReason});
const requiredSchema = object({
  reason: optionalReason.required('Give a reason.'),
});

/** Confirms a decision and asks why. A suggestion is `{label, reason}`. */
export function ReasonSheet({
  message,
  confirmLabel,
  isDestructive = false,
  isReasonOptional = false,
  suggestions = [],
  ...sheetProps
}) {
  return (
    <FormSheet
      initialValues={INITIAL_VALUES}
      validationSchema={isReasonOptional ? optionalSchema : requiredSchema}
      {...sheetProps}>
      {({values, setFieldValue, submitForm, isSubmitting}) => (
        <>
          <Text color="textSecondary">{message}</Text>
          <FormTextField
            name="reason"
            label={isReasonOptional ? 'Note (optional)' : 'Reason'}
            multiline
            maxCodePoints={MAX_REASON_LENGTH}
          />
          {suggestions.length > 0 && (
            <Row gap={spacing.sm} isWrapping>
              {suggestions.map(({label, reason}) => (
                <Chip
                  key={label}
                  label={label}
                  onPress={() =>
                    setFieldValue('reason', `${values.reason} ${reason}`.trim())
                  }
                />
              ))}
            </Row>
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isPending={isSubmitting}
            onPress={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}
