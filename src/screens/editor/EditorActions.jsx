import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {BottomBar, Button, ConfirmSheet} from '../../components/ui';
import {requiresReview} from '../../utils/eventForm';

const DRAFT_STATUSES = ['draft', 'rejected'];

const REVIEW_WARNING =
  'A new title, time or venue needs approval. Until then the event leaves Discover and takes no new joins. People who joined keep their spots.';
const DRAW_WARNING =
  'If the prize draw closes before approval, it’s cancelled and refunded.';

/** The bottom bar: Save draft and Submit, or Discard and Save changes. */
export function EditorActions({draft, event, saving, onCheckForm}) {
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const isDraft = !draft.base || DRAFT_STATUSES.includes(draft.base.status);

  async function handleSave({shouldSubmit}) {
    const isCompleteRequired = shouldSubmit || !isDraft;
    if (!(await onCheckForm({isCompleteRequired}))) {
      return;
    }
    if (requiresReview(draft.values, draft.base)) {
      setSheetName('review');
    } else {
      saving.save({shouldSubmit});
    }
  }

  function confirmReview() {
    setSheetName(null);
    saving.save({shouldSubmit: false});
  }

  async function discardChanges() {
    await draft.discard();
    navigation.goBack();
  }

  return (
    <BottomBar>
      {isDraft ? (
        <>
          <Button
            label="Save draft"
            variant="secondary"
            disabled={saving.isSubmitting || (!draft.base && !draft.isChanged)}
            isPending={saving.isSaving}
            onPress={() => handleSave({shouldSubmit: false})}
            style={styles.button}
          />
          <Button
            label="Submit"
            disabled={saving.isSaving}
            isPending={saving.isSubmitting}
            onPress={() => handleSave({shouldSubmit: true})}
            style={styles.button}
          />
        </>
      ) : (
        <>
          <Button
            label="Discard"
            variant="secondary"
            disabled={!draft.isChanged || saving.isSaving}
            onPress={() => setSheetName('discard')}
            style={styles.button}
          />
          <Button
            label="Save changes"
            disabled={!draft.isChanged}
            isPending={saving.isSaving}
            onPress={() => handleSave({shouldSubmit: false})}
            style={styles.button}
          />
        </>
      )}
      <ConfirmSheet
        isVisible={sheetName === 'review'}
        title="This goes back to review"
        message={
          event?.draw?.status === 'open'
            ? `${REVIEW_WARNING} ${DRAW_WARNING}`
            : REVIEW_WARNING
        }
        confirmLabel="Save and submit"
        cancelLabel="Keep editing"
        onConfirm={confirmReview}
        onClose={() => setSheetName(null)}
      />
      <ConfirmSheet
        isVisible={sheetName === 'discard'}
        title="Discard your changes?"
        message="The event stays as it was last saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardChanges}
        onClose={() => setSheetName(null)}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, alignSelf: 'stretch', paddingHorizontal: 0},
});
