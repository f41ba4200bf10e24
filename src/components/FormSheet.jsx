import {Formik} from 'formik';
import {useRef} from 'react';
import {Sheet} from './ui';

/**
 * A sheet with a Formik form, which closes once `onSubmit` resolves. Dismissing
 * it keeps the values, and reopening it with the same `draftKey` restores them.
 * `children` is Formik's render function.
 */
export function FormSheet({
  isVisible,
  title,
  draftKey,
  initialValues,
  validationSchema,
  onSubmit,
  onClose,
  children,
}) {
  const draftsRef = useRef(new Map());

  function saveDraft(formik) {
    if (formik) {
      draftsRef.current.set(draftKey, formik.values);
    }
  }

  async function handleSubmit(values, {resetForm, setErrors}) {
    try {
      await onSubmit(values);
    } catch (error) {
      setErrors(error.fieldErrors ?? {});
      return;
    }
    resetForm({values: initialValues});
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <Formik
        key={draftKey}
        innerRef={saveDraft}
        initialValues={draftsRef.current.get(draftKey) ?? initialValues}
        validationSchema={validationSchema}
        onSubmit={handleSubmit}>
        {children}
      </Formik>
    </Sheet>
  );
}
