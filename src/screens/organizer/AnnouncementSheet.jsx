import {object} from 'yup';
import {FormSheet} from '../../components/FormSheet';
import {Button, FormTextField, Notice, Text} from '../../components/ui';
import {useCreateAnnouncement} from '../../hooks/useManagedEvents';
import {getErrorMessage} from '../../services/ApiError';
import {buildTextSchema} from '../../utils/validation';

const MAX_TEXT_LENGTH = 500;

const validationSchema = object({
  text: buildTextSchema({max: MAX_TEXT_LENGTH}).required('Write a message.'),
});

export function AnnouncementSheet({event, isVisible, onClose}) {
  const createAnnouncement = useCreateAnnouncement(event.id);
  return (
    <FormSheet
      isVisible={isVisible}
      title="Send an announcement"
      draftKey={event.id}
      initialValues={{text: ''}}
      validationSchema={validationSchema}
      onSubmit={({text}) => createAnnouncement.mutateAsync(text)}
      onClose={onClose}>
      {({isSubmitting, submitForm}) => (
        <>
          <Text color="textSecondary">
            Everyone who joined gets a notification and sees it on the event’s
            page. You can send up to 3 a day.
          </Text>
          <FormTextField
            name="text"
            label="Message"
            placeholder="Doors open at 7. Use the side entrance."
            maxCodePoints={MAX_TEXT_LENGTH}
            multiline
          />
          {createAnnouncement.error && (
            <Notice
              tone="danger"
              message={getErrorMessage(createAnnouncement.error)}
            />
          )}
          <Button
            label="Send"
            isPending={isSubmitting}
            onPress={() => submitForm()}
          />
        </>
      )}
    </FormSheet>
  );
}
