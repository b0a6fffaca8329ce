/** Returns the group title of `items[index]` if that item starts its group, otherwise null. */
export const getGroupHeading = (items, index, getGroupTitle) => {
  const title = getGroupTitle(items[index]);
  return index === 0 || title !== getGroupTitle(items[index - 1])
    ? title
    : null;
};
