import { useFormik, yupToFormErrors } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ignoreApiError } from '../../services/background';
import { changedFields } from '../../utils/forms/rules';
import { failureText } from '../../utils/operatorText';
import { useOperatorTexts } from './useOperatorTexts';

const notSaved = (t, failure) => ({
  notice: t('failure.notSaved', { reason: failureText(t, failure) }),
});

/**
 * Formik over a yup schema. The form shows `texts`, and is `dirty` while any is typed over.
 * `send` gets the values as the schema casts them. If it rejects, what was typed stays, and
 * `explain(failure)` may give `{fields}` or `{notice}` to show.
 */
export function useValidatedForm({ texts, schema, send, explain }) {
  const t = useOperatorTexts();
  const [submitError, setSubmitError] = useState({});
  const inputs = useRef({});
  const isRunning = useRef(false);

  function focusFirstOf(errors) {
    const name = Object.keys(texts).find((key) => errors[key]);
    inputs.current[name]?.focus();
  }

  async function onSubmit(typed) {
    Keyboard.dismiss();
    try {
      await send(schema.validateSync({ ...texts, ...typed }));
    } catch (failure) {
      ignoreApiError(failure);
      const shown = explain?.(failure) ?? notSaved(t, failure);
      setSubmitError(shown);
      focusFirstOf(shown.fields ?? {});
    }
  }

  const formik = useFormik({
    // Formik holds only what was typed, so every other field follows `texts` when that changes.
    initialValues: {},
    validate: (typed) =>
      schema
        .validate({ ...texts, ...typed }, { abortEarly: false })
        .then(() => ({}), yupToFormErrors),
    validateOnBlur: false,
    onSubmit,
  });

  const values = { ...texts, ...formik.values };

  async function submit() {
    if (isRunning.current) return;
    isRunning.current = true;
    setSubmitError({});
    focusFirstOf(await formik.validateForm());
    await formik.submitForm().finally(() => (isRunning.current = false));
  }

  function change(name, text) {
    setSubmitError((shown) => ({ ...shown, fields: { ...shown.fields, [name]: undefined } }));
    formik.setFieldValue(name, text === texts[name] ? undefined : text);
  }

  return {
    values,
    dirty: Object.keys(changedFields(texts, formik.values)).length > 0,
    busy: formik.isSubmitting,
    notice: submitError.notice,
    submit,
    change,
    reset() {
      setSubmitError({});
      formik.resetForm();
    },
    /** The props of the field called `name`. Nothing is marked wrong before the first try. */
    field: (name) => ({
      value: values[name],
      error:
        submitError.fields?.[name] ?? (formik.submitCount > 0 ? formik.errors[name] : undefined),
      onChange: (text) => change(name, text),
      onEnter: submit,
      inputRef: (input) => void (inputs.current[name] = input),
    }),
  };
}
