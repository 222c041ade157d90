import { getToastClearance } from './toast-clearance';

const BOTTOM_INSET = 34;
const WINDOW_HEIGHT = 800;

it.each([
  ['the home bar', [], { aboveEdge: 34, aboveKeyboard: 0 }],
  [
    'the tab bar until the keyboard covers it',
    [{ height: 100, risesWithKeyboard: false }],
    { aboveEdge: 100, aboveKeyboard: 0 },
  ],
  [
    'a footer that rises with the keyboard',
    [{ height: 110, risesWithKeyboard: true }],
    { aboveEdge: 110, aboveKeyboard: 76 },
  ],
  ['at most half of the window', [{ height: 900, risesWithKeyboard: false }], { aboveEdge: 400, aboveKeyboard: 0 }],
])('clears %s', (_name, bars, expectedClearance) => {
  expect(getToastClearance(bars, BOTTOM_INSET, WINDOW_HEIGHT)).toEqual(expectedClearance);
});
