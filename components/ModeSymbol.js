import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { AVAIL, DRIVE, REST, WORK } from '../constants/modes';
import { MODE_COLORS } from '../styles/colors';

// The tachograph symbols on a 24 × 24 canvas: steering wheel, crossed hammers, square and bed.
const SYMBOL_PATHS = {
  [DRIVE]: [
    {
      d: 'M12 2.5a9.5 9.5 0 1 0 .01 0ZM12 9.6a2.4 2.4 0 1 0 .01 0ZM12 14.4v7M2.8 10.2l6.8 1.3M21.2 10.2l-6.8 1.3',
    },
  ],
  [WORK]: [
    { d: 'M4.5 20.5 17.5 7M19.5 20.5 6.5 7' },
    { d: 'M4 8.5 8 4.5M16 4.5l4 4', strokeWidth: 3.8 },
  ],
  [AVAIL]: [{ d: 'M3.5 3.5h17v17h-17ZM3.5 20.5l17-17' }],
  [REST]: [{ d: 'M3.5 4v16M3.5 13h17v7' }],
};

function ModeSymbol({ mode, size = 20, color = MODE_COLORS[mode] }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      {SYMBOL_PATHS[mode].map((pathProps) => (
        <Path key={pathProps.d} {...pathProps} />
      ))}
    </Svg>
  );
}

export default memo(ModeSymbol);
