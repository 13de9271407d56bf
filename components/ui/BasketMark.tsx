import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

const WIDTH = 120;
const BASKET_HEIGHT = 110;

/** The Sabat mark: a basket on a rope. */
export function BasketMark({ ropeLength }: { ropeLength: number }) {
  const height = ropeLength + BASKET_HEIGHT;
  return (
    <Svg aria-hidden width={WIDTH} height={height} viewBox={`0 ${-ropeLength} ${WIDTH} ${height}`}>
      <Path d={`M60 ${-ropeLength}V8M28 46C28 -4 92 -4 92 46`} stroke={colors.ink} strokeWidth={7} fill="none" />
      <Path d="M12 44h96q6 0 5 6l-9 46q-2 12-14 12H30q-12 0-14-12L7 50q-1-6 5-6z" fill={colors.ink} />
      <Path
        d="M32 66h14M60 59v13M74 66h14M40 81v13M53 87h14M80 81v13"
        stroke={colors.hero}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
