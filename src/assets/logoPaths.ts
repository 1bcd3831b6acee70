/** Two families' roofs, with upturned eaves, over one heart. Drawn in a 108 × 108 box. */
export const LOGO_ROOFS_PATH = 'M22 45Q32 44 39 30Q45 42 54 45Q63 42 69 30Q76 44 86 45';
export const LOGO_HEART_PATH =
  'M54 83C44 76 36 70 36 61.5C36 52 48.5 48.5 54 58C59.5 48.5 72 52 72 61.5C72 70 64 76 54 83Z';
