import { readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { openAppAs, openTab, press, screen, see, server, signUp } from '../support';

test('the app shows the copyright line and licence of every font that it carries', async () => {
  await openAppAs(await signUp(server));
  await openTab('Profile');
  await press(/Font licences/);
  await see(/PERMISSION & CONDITIONS/);
  await see(/Material Design Icons/);
  await see(/Grant of Copyright License/);
  const fonts = Object.keys(dependencies).filter((name) => name.startsWith('@expo-google-fonts/'));
  expect(fonts).not.toHaveLength(0);
  for (const font of fonts) {
    const [copyright] = readFileSync(require.resolve(`${font}/LICENSE_FONT`), 'utf8').split('\n');
    expect(screen.getByText(copyright, { exact: false })).toBeVisible();
  }
});
