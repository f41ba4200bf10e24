import {FormikProvider, useFormik} from 'formik';
import {useEffect} from 'react';
import {object} from 'yup';
import {Button, FormTextField, Text} from '../../components/ui';
import {useCreateAnnouncement} from '../../hooks/useManagedEvents';
import {getErrorMessage} from '../../services/ApiError';
import {formatQuantity} from '../../utils/format';
import {showToast} from '../../utils/toast';
import {buildTextSchema} from '../../utils/validation';

const MAX_TEXT_LENGTH = 500;

const validationSchema = object({
  text: buildTextSchema({max: MAX_TEXT_LENGTH}).required('Write a message.'),
});

export function AnnouncementForm({event, unsentTextRef, onSent}) {
  const createAnnouncement = useCreateAnnouncement(event.id);
  const form = useFormik({
    initialValues: {text: unsentTextRef.current},
    validationSchema,
    onSubmit: async ({text}, {setFieldError}) => {
      try {
        const {recipientCount} = await createAnnouncement.mutateAsync(text);
        unsentTextRef.current = '';
        showToast(
          `Sent to ${formatQuantity(recipientCount, 'person', 'people')}.`,
          {type: 'success'},
        );
        onSent();
      } catch (error) {
        setFieldError('text', error.fieldErrors?.text ?? getErrorMessage(error));
      }
    },
  });

  useEffect(() => {
    unsentTextRef.current = form.values.text;
  }, [unsentTextRef, form.values.text]);

  return (
    <FormikProvider value={form}>
      <Text color="textSecondary">
        Everyone who joined gets a notification, and it appears on the event’s
        page. You can send up to 3 a day.
      </Text>
      <FormTextField
        name="text"
        label="Message"
        placeholder="Doors open at 7. Use the side entrance."
        maxCodePoints={MAX_TEXT_LENGTH}
        multiline
      />
      <Button
        label="Send"
        isPending={form.isSubmitting}
        onPress={() => form.submitForm()}
      />
    </FormikProvider>
  );
}
