import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {useRef, useState} from 'react';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Header, Screen} from '../../components/ui';
import {buildDraftBase, buildFormValues} from '../../utils/eventForm';
import {getDeviceTimeZone} from '../../utils/time';
import {showToast} from '../../utils/toast';
import {ConflictSheet} from './ConflictSheet';
import {DeleteDraftButton} from './DeleteDraftButton';
import {EditorActions} from './EditorActions';
import {EditorNotices} from './EditorNotices';
import {EditorPanel} from './EditorPanel';
import {EventFormFields} from './EventFormFields';
import {SaveStatus} from './SaveStatus';
import {useEditorDraft} from './useEditorDraft';
import {useEventForm} from './useEventForm';
import {useSaveEvent} from './useSaveEvent';
import {useUploadQueue} from './useUploadQueue';

function getInitialState(localDraft, serverEvent) {
  const emptyValues = buildFormValues({timeZone: getDeviceTimeZone()});
  const base = serverEvent ? buildDraftBase(serverEvent) : null;
  return {
    emptyValues,
    base,
    values: base?.values ?? emptyValues,
    ...localDraft,
  };
}

export function EventEditor({eventId, title, localDraft, serverEvent}) {
  const navigation = useNavigation();
  const fieldsRef = useRef(null);
  const [initial] = useState(() => getInitialState(localDraft, serverEvent));
  const [panelName, setPanelName] = useState(null);
  const [isConflictDismissed, setIsConflictDismissed] = useState(false);

  const {form, validateForm, showServerErrors} = useEventForm(initial.values);
  const draft = useEditorDraft({
    eventId,
    form,
    serverEvent,
    initialBase: initial.base,
    emptyValues: initial.emptyValues,
  });
  const uploads = useUploadQueue(({url, thumbnailUrl}) =>
    form.setValues(values => ({
      ...values,
      images: [...values.images, {url, thumbnailUrl}],
    })),
  );
  const saving = useSaveEvent(draft, {
    onFieldErrors: async fieldErrors =>
      fieldsRef.current?.scrollToFirst(await showServerErrors(fieldErrors)),
  });

  const syncError = form.dirty ? null : initial.syncError;

  /** Resolve whether the form can be saved, and show the reason if not. */
  async function checkForm(options) {
    if (draft.conflictingValues) {
      setIsConflictDismissed(false);
      return false;
    }
    if (uploads.images.length > 0) {
      fieldsRef.current.scrollToFirst(['images']);
      showToast('Wait for your photos to upload, or remove them.');
      return false;
    }
    const invalidFields = await validateForm(options);
    fieldsRef.current?.scrollToFirst(invalidFields);
    return invalidFields.length === 0;
  }

  return (
    <FormikProvider value={form}>
      <Screen aria-hidden={panelName !== null}>
        <Header
          title={title}
          onClose={navigation.goBack}
          actions={<SaveStatus draft={draft} />}
        />
        <EventFormFields
          ref={fieldsRef}
          uploads={uploads}
          onOpenPanel={setPanelName}
          header={<EditorNotices event={serverEvent} syncError={syncError} />}
          footer={<DeleteDraftButton draft={draft} event={serverEvent} />}
        />
        <EditorActions
          draft={draft}
          event={serverEvent}
          saving={saving}
          onCheckForm={checkForm}
        />
      </Screen>
      <EditorPanel name={panelName} onClose={() => setPanelName(null)} />
      <ConflictSheet
        draft={draft}
        isVisible={draft.conflictingValues !== null && !isConflictDismissed}
        onClose={() => setIsConflictDismissed(true)}
      />
      <DiscardGuard
        isEnabled={
          uploads.images.length > 0 || (draft.hasStoreFailed && draft.isChanged)
        }
      />
    </FormikProvider>
  );
}
