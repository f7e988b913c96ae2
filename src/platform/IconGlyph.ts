import type { ComponentType } from 'react';

export interface IconGlyphProps {
  readonly symbolName: string;
  readonly materialName: string;
  readonly size: number;
  readonly color: string;
}

/** Draws an SF Symbol on iOS and a Material icon elsewhere. */
export type IconGlyph = ComponentType<IconGlyphProps>;
