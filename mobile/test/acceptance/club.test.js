import {
  fill,
  openAppAs,
  openTab,
  pickOption,
  press,
  screen,
  see,
  server,
  signUp,
  startLine,
  switchPhone,
  waitFor,
} from '../support';

test("acceptance 03: a request is pending until approved, and then the club's races show", async () => {
  const { admin } = await startLine(server);
  const newcomer = await signUp(server, { displayName: 'Sample Newcomer' });
  await openAppAs(newcomer);
  await press('Find a club');
  await fill({ 'Search by club name': 'sample c' });
  await press('Request to join');
  await see('Request pending');
  await press(/Sample Club/);
  await see(/An admin of the club will approve or reject/);
  expect(screen.queryByText('Sample Race')).toBeNull();
  expect(screen.queryByRole('tab', { name: 'Races' })).toBeNull();

  switchPhone();
  await openAppAs(admin);
  await press(/Sample Club/);
  await openTab('Members');
  await press('Approve Sample Newcomer');
  await waitFor(() => expect(screen.queryByText('Request pending')).toBeNull());

  switchPhone();
  await openAppAs(newcomer);
  await press(/Sample Club/);
  await screen.findByRole('tab', { name: 'Races', selected: true });
  await see('Sample Race');
  expect(screen.queryByRole('tab', { name: 'Members' })).toBeNull();
});

test('acceptance 11: a member sees the champion that an admin added with a photo', async () => {
  const { admin, fancier } = await startLine(server);
  await openAppAs(admin);
  await press(/Sample Club/);
  await openTab('Champions');
  await press('Add a champion');
  await press('Choose photo');
  await screen.findByLabelText('The chosen photo');
  await fill({ "Fancier's name": 'Sample Champion', Achievement: 'First old hen' });
  await pickOption('Race (optional)', 'Sample Race · Sun 7 Mar 2027');
  await press('Save champion');
  await screen.findByRole('button', { name: 'Edit Sample Champion' });

  switchPhone();
  await openAppAs(fancier);
  await press(/Sample Club/);
  await openTab('Champions');
  await see('Sample Champion');
  await see('First old hen');
  await see('Sample Race');
  expect(screen.queryByRole('button', { name: /Add a champion|Edit/ })).toBeNull();

  const [{ uri, headers }] = screen.getByLabelText('Photo of Sample Champion').props.source;
  const photo = await fetch(uri, { headers });
  expect([photo.status, photo.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
});
