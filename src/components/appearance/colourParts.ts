/** A part of the island whose colour can be chosen. */
export interface ColourPart {
  field: 'bgColor' | 'fgColor';
  name: string;
  /** By the name that TalkBack says. */
  swatches: Record<string, string>;
}

export const COLOUR_PARTS: ColourPart[] = [
  {
    field: 'bgColor',
    name: 'Background',
    swatches: {
      Black: '#000000',
      Graphite: '#2b2f38',
      Navy: '#12275c',
      Petrol: '#073f4d',
      Forest: '#123d24',
      Plum: '#3d1a5b',
      Wine: '#5c1229',
      Sky: '#cfe3ff',
      Cream: '#f7ead0',
      White: '#ffffff',
    },
  },
  {
    field: 'fgColor',
    name: 'Text',
    swatches: {
      White: '#ffffff',
      Silver: '#c3cad9',
      Blue: '#8fb4ff',
      Aqua: '#7ee3f0',
      Mint: '#7ef0bb',
      Lemon: '#ffe97a',
      Amber: '#ffb04d',
      Rose: '#ff9db8',
      Lilac: '#c7a8ff',
      Black: '#000000',
    },
  },
];
