import { RefreshControl } from 'react-native';
import { act, fill, fireAt, ok, phone, press, screen, see, server, startLine } from '../support';
import { openClubAs } from '../support/clubs';

// The simulated phone's photos differ only in their metadata, which the server strips.
const ANOTHER_PICTURE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAIAAAD91JpzAAAAFklEQVQI12P8z8DAwMDAxMDAwMDAAAANHQEDK+mmyAAAAABJRU5ErkJggg==',
  'base64',
);

const fillNewChampion = async () => {
  const { admin, club } = await startLine(server);
  await openClubAs(admin, 'Champions');
  await press('Add a champion');
  await fill({ "Fancier's name": 'Sample Champion', Achievement: 'First old hen' });
  return async () => (await ok(admin.get(`/clubs/${club.id}/champions`))).items;
};

const choosePhoto = async (button) => {
  await press(button);
  await screen.findByLabelText('The chosen photo');
};

test('a champion needs a photo, and a failed save keeps what was given', async () => {
  const saved = await fillNewChampion();
  phone.pickerCancels = true;
  await press('Choose photo');
  await press('Save champion');
  await see('Choose a photo.');

  phone.pickerCancels = false;
  await choosePhoto('Choose photo');
  phone.online = false;
  await press('Save champion');
  await see(/Cannot reach the server/);
  phone.online = true;
  await press('Save champion');
  await screen.findByRole('button', { name: 'Edit Sample Champion' });
  expect(await saved()).toMatchObject([{ achievement: 'First old hen', raceId: null }]);
});

test('an edit keeps the photo unless another is chosen, and a delete asks only once', async () => {
  const saved = await fillNewChampion();
  await choosePhoto('Choose photo');
  await press('Save champion');
  await press('Edit Sample Champion');
  const [{ photoKey }] = await saved();

  await fill({ Achievement: 'Ace pigeon' });
  await press('Save champion');
  await see('Ace pigeon');
  expect(await saved()).toMatchObject([{ photoKey }]);

  await press('Edit Sample Champion');
  await choosePhoto('Change photo');
  const { uri } = screen.getByLabelText('The chosen photo').props.source;
  phone.files.set(uri.replace('file://', ''), ANOTHER_PICTURE);
  await press('Save champion');
  await press('Edit Sample Champion');
  expect((await saved())[0].photoKey).not.toBe(photoKey);

  await fill({ Achievement: 'Never saved' });
  await press('Delete champion');
  await press('Yes, delete');
  await see('No champions yet');
  expect(await saved()).toEqual([]);
});

test('a photo that failed comes again on Retry, and on pulling to refresh', async () => {
  await fillNewChampion();
  await choosePhoto('Choose photo');
  await press('Save champion');
  const photo = () => screen.findByLabelText('Photo of Sample Champion');
  const fail = async () => {
    await fireAt(() => screen.getByLabelText('Photo of Sample Champion'), 'error');
    await see('The photo did not load.');
  };
  await fail();
  await press('Retry the photo of Sample Champion');
  await fail();
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  expect(await photo()).toBeVisible();
});
