export const PRINT_COLORS = { text: '#2B1D16', accent: '#BF4C00', separator: '#AD8E7F' };
