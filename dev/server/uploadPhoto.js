/** Uploads the JPEG `content` for a `photoKey` that a record of `user` lists. */
export const uploadPhoto = (user, photoKey, content) => {
  const body = new FormData();
  body.append(
    'photo',
    new Blob([content], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  return user.api.put(`/api/photos/${photoKey}`, body);
};
