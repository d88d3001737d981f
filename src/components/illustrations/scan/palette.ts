/** Colours of people and objects. They are legible on the light and the dark backdrop. */
export const palette = {
  ink: '#1B2422',
  paper: '#FFFFFF',
  paperEdge: '#C9C3B7',
  cover: '#8A3A2C',
  spine: '#69291F',
  tape: '#F2B46B',
  amber: '#E08A34',
  metal: '#75837F',
  wood: '#B98552',
  woodShade: '#946236',
  shadow: 'rgba(12, 20, 18, 0.14)',
};

export interface FigureColors {
  skin: string;
  skinShade: string;
  hair: string;
  top: string;
  sleeve: string;
  trousers: string;
}

export const PLAYER_COLORS: FigureColors = {
  skin: '#E9B48E',
  skinShade: '#D2966F',
  hair: '#6B3F26',
  top: '#E08A34',
  sleeve: '#CF7826',
  trousers: '#4E6580',
};

export const BOOK_HELPER_COLORS: FigureColors = {
  skin: '#B57A52',
  skinShade: '#9B6340',
  hair: '#3B2C26',
  top: '#8DA6C4',
  sleeve: '#7690B1',
  trousers: '#5C6B68',
};

export const CAMERA_HELPER_COLORS: FigureColors = {
  skin: '#F0C5A4',
  skinShade: '#DBA683',
  hair: '#94623A',
  top: '#3B9488',
  sleeve: '#2B7B70',
  trousers: '#55606F',
};
