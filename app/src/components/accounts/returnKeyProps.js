/** Makes the return key move to `fieldName` without closing the keyboard. */
export const getNextFieldProps = (form, fieldName) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(fieldName),
});

/** Makes the return key submit `form`. */
export const getSubmitFieldProps = form => ({
  enterKeyHint: 'done',
  onSubmitEditing: () => form.submit(),
});
