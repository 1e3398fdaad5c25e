export const photoForm = async (uri) => {
  const form = new FormData();
  form.append('photo', await (await fetch(uri)).blob(), 'photo.jpg');
  return form;
};
