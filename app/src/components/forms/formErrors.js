/** Flattens react-hook-form's nested `errors` to `[{path, code}]`. */
export const listErrors = (errors, pathSegments = []) => {
  if (!errors || typeof errors !== 'object') {
    return [];
  }
  if (typeof errors.message === 'string') {
    return [{ path: pathSegments.join('.'), code: errors.message }];
  }
  return Object.entries(errors).flatMap(([key, nested]) =>
    listErrors(nested, [...pathSegments, key]),
  );
};

/** Returns the mounted field view that displays the error at `path`, if any. */
export const findFieldView = (fieldViews, path) => {
  const fieldName = [...fieldViews.keys()].find(
    name => path === name || path.startsWith(`${name}.`),
  );
  return fieldViews.get(fieldName);
};
