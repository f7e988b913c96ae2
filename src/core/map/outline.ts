/** Outlines use integer coordinates in a world of this size. */
export const OUTLINE_WORLD_SIZE = 16_384;

/** SVG path data. */
export interface OutlineCell {
  readonly land: string;
  readonly borders: string;
}

/** The world cut into `cellsPerSide` squared cells, row by row from the north-west. */
export interface OutlineLevel {
  readonly cellsPerSide: number;
  readonly cells: readonly OutlineCell[];
}

export interface WorldOutlines {
  /** SVG path data of the Maidenhead fields, 20 by 10 degrees. */
  readonly graticule: string;
  readonly overview: OutlineLevel;
  readonly detail: OutlineLevel;
}
