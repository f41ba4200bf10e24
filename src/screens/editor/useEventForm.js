import {useFormik} from 'formik';
import {useRef} from 'react';
import {getChangedFields} from '../../utils/eventForm';
import {completeEventSchema, draftSchema} from '../../utils/eventSchema';

const FORM_FIELD_NAMES = {lat: 'pin', lng: 'pin'};

/** The editor's Formik form, which validates as a draft or for publication. */
export function useEventForm(initialValues) {
  const schemaRef = useRef(draftSchema);
  const refusalRef = useRef(null);

  // Formik would clear the server's errors at its next validation. Each stays
  // until its own field changes.
  function getServerErrors(values) {
    const refusal = refusalRef.current;
    if (!refusal) {
      return {};
    }
    const changedFields = getChangedFields(values, refusal.values);
    return Object.fromEntries(
      Object.entries(refusal.fieldErrors)
        .map(([name, message]) => [FORM_FIELD_NAMES[name] ?? name, message])
        .filter(([name]) => !changedFields.includes(name)),
    );
  }

  const form = useFormik({
    initialValues,
    validationSchema: () => schemaRef.current,
    validate: getServerErrors,
  });

  /** Show every error, and resolve the names of the invalid fields. */
  async function revealErrors() {
    const allTouched = Object.keys(form.values).map(name => [name, true]);
    const errors = await form.setTouched(Object.fromEntries(allTouched), true);
    return Object.keys(errors);
  }

  function validateForm({isCompleteRequired}) {
    schemaRef.current = isCompleteRequired ? completeEventSchema : draftSchema;
    refusalRef.current = null;
    return revealErrors();
  }

  function showServerErrors(fieldErrors) {
    refusalRef.current = {values: form.values, fieldErrors};
    return revealErrors();
  }

  return {form, validateForm, showServerErrors};
}
