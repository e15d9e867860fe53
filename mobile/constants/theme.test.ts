import { describe, expect, test } from 'vitest';
import { themes } from './theme';

function parse(color) {
  if (color.startsWith('#')) return [...color.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1];
  return color.match(/[\d.]+/g).map(Number);
}

function luminance(layers) {
  const [red, green, blue] = layers
    .map(parse)
    .reduce((under, over) => under.map((value, i) => value + (over[i] - value) * over[3]))
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The ink and ground pairs that fall short. A ground is a list of layers, lowest first. */
function below(minimum, inks, grounds) {
  return inks.flatMap((ink) =>
    grounds.flatMap((ground) => {
      const levels = [luminance([...ground, ink]), luminance(ground)];
      const contrast = (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
      return contrast < minimum ? [`${ink} on ${ground.join(' + ')}: ${contrast.toFixed(2)}`] : [];
    }),
  );
}

const inksOf = ({ text, muted, link, success, warning, danger }) => [
  text,
  muted,
  link,
  success,
  warning,
  danger,
];

describe.each(Object.values(themes))('the $name palette', ({ colors, tones }) => {
  const pages = [[colors.page], ...colors.pageDiscs.map((disc) => [colors.page, disc])];
  const cards = pages.map((page) => [...page, colors.card]);
  const surfaces = [...pages, ...cards, [colors.sheet]];
  const over = (grounds, layer) => grounds.map((ground) => [...ground, layer]);

  test('text is legible on pages, cards, sheets, fields and controls', () => {
    expect(below(4.5, inksOf(colors), surfaces)).toEqual([]);
    const controls = [...over(surfaces, colors.field), ...over(surfaces, colors.control)];
    expect(below(4.5, [colors.text, colors.muted], controls)).toEqual([]);
  });

  test('text is legible in a hero and a notice, which keep one palette', () => {
    const navy = themes.navy.colors;
    const heroes = over(over(pages, colors.hero), colors.heroDisc);
    expect(below(4.5, inksOf(navy), heroes)).toEqual([]);
    expect(below(4.5, [navy.text], over(heroes, navy.control))).toEqual([]);
    expect(below(4.5, inksOf(themes.daylight.colors), [[colors.paper]])).toEqual([]);
  });

  test('chips, the main button and the tab bar are legible', () => {
    for (const { text, fill } of Object.values(tones))
      expect(below(4.5, [text], [[fill]])).toEqual([]);
    expect(below(4.5, [colors.onMain], [[colors.main]])).toEqual([]);
    expect(below(4.5, [colors.tabActive, colors.tabResting], [[colors.tabBar]])).toEqual([]);
  });

  test('the edge of a field can be seen', () => {
    expect(below(3, [colors.fieldBorder], over(surfaces, colors.field))).toEqual([]);
  });
});
