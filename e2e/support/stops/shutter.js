// These leave shots on the phone, which then reopens on a preview, so this file must sort last.
import { press, see, shootBird } from '../browser.js';

const shootUnnamed = async (page) => {
  await press(page, 'Take photo');
  await see(page, /^Saved/);
};

const nameShots = async (page) => {
  await shootUnnamed(page);
  await page.getByRole('button', { name: /to name$/ }).click();
  await see(page, 'Which bird?');
};

const retake = async (page) => {
  await press(page, 'Retake');
  await see(page, /shot is kept/);
  await press(page, 'Take photo');
  await see(page, /^This shot of/);
};

const pressFirst = (name) => (page) => page.getByRole('button', { name }).first().click();

export const stopsOf = ({ live, busy = live }, hasBirds) => {
  const camera = `/races/${busy.id}/clock`;
  if (!hasBirds) return {};
  return {
    fancier: [
      ['capture-unnamed', camera, shootUnnamed],
      ['capture-naming', camera, nameShots],
      ['home-unnamed', '/'],
      ['arrivals-unnamed', '/arrivals', pressFirst(/Send now/)],
      ['wrong-bird', '/arrivals', pressFirst(/^Wrong bird/)],
      ['preview', camera, (page) => shootBird(page, /-/)],
      ['preview-retaken', camera, retake],
    ],
  };
};
