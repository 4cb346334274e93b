import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { ACCENTS, palettesOf } from '../../constants/tokens.js';

const { Color, getContrast } = axe.commons.color;

const contrastOf = (pair) => getContrast(...pair.map((hex) => new Color().parseString(hex)));

/** Each text colour with each background that it may stand on. */
function pairsOf({ page, panel, mutedFill, text, softText, brand, fill, onFill, tones }) {
  const on = (backgrounds, colors) =>
    backgrounds.flatMap((behind) => colors.map((color) => [behind, color]));
  return [
    ...on([page, panel, tones.brand.background], [text, softText, brand]),
    ...on([mutedFill], [text, softText]),
    ...Object.values(tones).flatMap((tone) => on([tone.background, panel], [tone.text])),
    [fill, onFill],
  ];
}

for (const accent of ACCENTS) {
  test(`all text has a contrast of 7:1 in each palette of ${accent}`, () => {
    const { filled, ...others } = palettesOf(accent);
    // Panels on a filled page keep the palette of their theme.
    const pairs = [
      ...Object.values(others).flatMap(pairsOf),
      [filled.page, filled.text],
      [filled.page, filled.softText],
      [others.resting.glow, others.resting.text],
    ];
    assert.deepEqual(
      pairs.filter((pair) => !(contrastOf(pair) >= 7)),
      [],
    );
  });
}
