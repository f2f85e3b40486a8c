import { useState, type ReactNode } from 'react';

import { Glyph } from '../../parts/Glyph';

/** Spreads whole numbers evenly over the sky, with no two neighbours close together. */
function placeOf(index: number, margin: number): { left: string; top: string } {
  const along = (step: number): string =>
    `${margin + ((0.5 + index * step) % 1) * (100 - margin * 2)}%`;
  return { left: along(0.7549), top: along(0.5698) };
}

const SKY = Array.from({ length: 60 }, (_, index) => ({
  ...placeOf(index * index, 0),
  opacity: 0.25 + (index % 4) / 5,
}));

export function GameApp(): ReactNode {
  const [caught, setCaught] = useState(0);
  return (
    <div className="layer game">
      <div className="sky">
        {SKY.map((style, index) => (
          <span key={index} style={style} />
        ))}
      </div>
      <button aria-label="Star" style={placeOf(caught, 20)} onClick={() => setCaught(caught + 1)}>
        <Glyph name="star" />
      </button>
      <p>
        <output className="figure">{caught}</output>
        Catch the star
      </p>
    </div>
  );
}
