import { api, photoSource } from '../../api';
import { getPages } from '../../api/pages';
import { uploadPhoto } from '../../api/upload';
import { pickPhoto } from '../../services/photoPicker';
import { createCommand, createRequest } from '../../store/createCommand';
import { createResourceSlice } from '../../store/createResourceSlice';

export const championsSlice = createResourceSlice('champions', {
  clubChampions: (clubId) => getPages(`/clubs/${clubId}/champions`),
});

export const { clubChampions } = championsSlice.resources;

/** The key is in the address so that a replaced photo is fetched again. */
export const championPhotoSource = ({ id, photoKey }) =>
  photoSource(`/champions/${id}/photo?key=${encodeURIComponent(photoKey)}`);

export const choosePhoto = createRequest('champions/choosePhoto', () => pickPhoto());

/** `photo` is one just chosen on this phone, if any, and goes up first. */
export const saveChampion = createCommand(
  'champions/save',
  async ({ clubId, championId, champion, photo }) => {
    const { photoKey } = photo
      ? await uploadPhoto('post', `/clubs/${clubId}/champion-photos`, photo.uri)
      : champion;
    const body = { ...champion, photoKey };
    return championId
      ? api.put(`/champions/${championId}`, body)
      : api.post(`/clubs/${clubId}/champions`, body);
  },
);

export const deleteChampion = createCommand('champions/delete', (championId) =>
  api.delete(`/champions/${championId}`),
);
