/** As many as a race can have categories, so that each can have its own. All show on black. */
export const SWATCHES = Object.entries({
  Yellow: '#FFCC00',
  Blue: '#4D9FFF',
  Red: '#FF5247',
  Green: '#2ED573',
  Purple: '#B07CFF',
  Orange: '#FF8F1F',
  Pink: '#FF7AC6',
  Teal: '#14B8A6',
  Lime: '#B6E62E',
  Silver: '#B8C0C8',
  Sky: '#8FDCFF',
  Brown: '#B5793F',
  Magenta: '#E43FE4',
  Mint: '#9BF0C8',
  Peach: '#FFBE99',
  Olive: '#9AA03A',
  Indigo: '#7378FF',
  Rose: '#F04C7F',
  Sand: '#DCC98C',
  Slate: '#7890A8',
}).map(([label, value]) => ({ label, value }));

export const unusedColour = (categories) =>
  SWATCHES.find(({ value }) => categories.every(({ colour }) => colour.toUpperCase() !== value))
    .value;
