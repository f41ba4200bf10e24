import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {DiscardGuard} from '../../components/DiscardGuard';
import {
  BottomBar,
  Button,
  FormTextField,
  Notice,
  Row,
  ScreenScrollView,
} from '../../components/ui';
import {useSaveDraw} from '../../hooks/useDraws';
import {useGoBackOnSuccess} from '../../hooks/useGoBackOnSuccess';
import {useImageUpload} from '../../hooks/useImageUpload';
import {showToast} from '../../utils/toast';
import {CloseTimeField} from './CloseTimeField';
import {
  buildFormValues,
  convertToTerms,
  drawTermsSchema,
  MAX_INSTRUCTIONS_LENGTH,
  MAX_PRIZE_LENGTH,
} from './drawTerms';
import {PrizeImageField} from './PrizeImageField';

export function DrawTermsForm({event, draw}) {
  const {mutate, isPending, isSuccess} = useSaveDraw(event.id);
  const [initialValues] = useState(() =>
    buildFormValues(event, draw, Date.now()),
  );
  const formik = useFormik({
    initialValues,
    validationSchema: drawTermsSchema,
    onSubmit: (values, {setErrors}) =>
      mutate(convertToTerms(values), {
        onError: error => setErrors(error.fieldErrors ?? {}),
      }),
  });
  const upload = useImageUpload({
    onSuccess: media => formik.setFieldValue('prizeImage', media.cardUrl),
  });

  useGoBackOnSuccess(isSuccess);

  async function submitForm() {
    await formik.submitForm();
    if (!drawTermsSchema.isValidSync(formik.values)) {
      showToast('Check the fields marked in red.', {type: 'error'});
    }
  }

  return (
    <FormikProvider value={formik}>
      <DiscardGuard isEnabled={formik.dirty && !isSuccess} />
      <ScreenScrollView>
        <FormTextField
          name="prize"
          label="Prize"
          placeholder="Two season passes"
          maxCodePoints={MAX_PRIZE_LENGTH}
        />
        <PrizeImageField upload={upload} />
        <Row style={styles.counts}>
          <FormTextField
            name="entryCost"
            label="Coins per entry"
            inputMode="numeric"
            style={styles.fill}
          />
          <FormTextField
            name="maxEntriesPerUser"
            label="Entries per person"
            inputMode="numeric"
            style={styles.fill}
          />
        </Row>
        <CloseTimeField event={event} />
        <FormTextField
          name="redemptionInstructions"
          label="How the winner collects"
          placeholder="Show your code at the box office."
          hint="Only the winner sees this."
          maxCodePoints={MAX_INSTRUCTIONS_LENGTH}
          multiline
        />
        <Notice
          icon="lock-closed-outline"
          message="You can change these terms until the first person enters."
        />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={
            upload.status === 'uploading' ? 'Uploading photo' : 'Save draw'
          }
          disabled={upload.status === 'uploading'}
          isPending={isPending}
          onPress={submitForm}
          style={styles.fill}
        />
      </BottomBar>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  counts: {alignItems: 'flex-start'},
  fill: {flex: 1},
});
