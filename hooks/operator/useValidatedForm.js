import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ignoreApiError } from '../../services/background';
import { failureText } from '../../utils/operatorText';
import { useOperatorTexts } from './useOperatorTexts';

const notSaved = (t, failure) => ({
  notice: t('failure.notSaved', { reason: failureText(t, failure) }),
});

/**
 * Formik over a yup schema. The form holds `texts`; `send` gets them as the schema casts them. If
 * it rejects, the texts stay, and `explain(failure)` may give `{fields}` or `{notice}` to show.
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

  async function onSubmit(values) {
    Keyboard.dismiss();
    try {
      await send(schema.validateSync(values));
    } catch (failure) {
      ignoreApiError(failure);
      const shown = explain?.(failure) ?? notSaved(t, failure);
      setSubmitError(shown);
      focusFirstOf(shown.fields ?? {});
    }
  }

  const formik = useFormik({
    initialValues: texts,
    validationSchema: schema,
    validateOnBlur: false,
    onSubmit,
  });

  async function submit() {
    if (isRunning.current) return;
    isRunning.current = true;
    setSubmitError({});
    focusFirstOf(await formik.validateForm());
    await formik.submitForm().finally(() => (isRunning.current = false));
  }

  function change(name, text) {
    setSubmitError((shown) => ({ ...shown, fields: { ...shown.fields, [name]: undefined } }));
    formik.setFieldValue(name, text);
  }

  return {
    values: formik.values,
    dirty: formik.dirty,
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
      value: formik.values[name],
      error:
        submitError.fields?.[name] ?? (formik.submitCount > 0 ? formik.errors[name] : undefined),
      onChange: (text) => change(name, text),
      onEnter: submit,
      inputRef: (input) => void (inputs.current[name] = input),
    }),
  };
}
