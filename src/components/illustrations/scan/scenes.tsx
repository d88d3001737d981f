import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useColors } from '../../../theme';
import { BookHelper, CameraHelper, Player } from './figures';
import { Book, Label } from './objects';
import { palette } from './palette';

export const SCENE_WIDTH = 320;
export const SCENE_HEIGHT = 230;

export function Scene({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`} width="100%" height="100%">
      {children}
    </Svg>
  );
}

function Floor(): ReactElement {
  return (
    <Ellipse
      cx={160}
      cy={196}
      rx={148}
      ry={24}
      fill={useColors().primary}
      opacity={0.1}
    />
  );
}

/** `fieldOfView` is the outline of what the phone sees. */
function Filming({ fieldOfView }: { fieldOfView: string }): ReactElement {
  return (
    <>
      <Path d={fieldOfView} fill={useColors().primary} opacity={0.1} />
      <CameraHelper transform="translate(270 64) scale(0.66)" />
    </>
  );
}

export function TwoHelpersScene(): ReactElement {
  return (
    <Scene>
      <Floor />
      <Filming fieldOfView="M224 50L76 28Q62 74 92 122L224 54Z" />
      <BookHelper transform="translate(56 66) scale(0.62)">
        <Book />
      </BookHelper>
      <Player transform="translate(140 74) scale(0.57)" />
      <Label x={140} y={24}>
        Player
      </Label>
    </Scene>
  );
}

export function OneHelperScene(): ReactElement {
  return (
    <Scene>
      <Floor />
      <Filming fieldOfView="M224 50L54 48Q46 112 98 154L224 54Z" />
      <G transform="translate(80 84)">
        <Ellipse cy={113} rx={26} ry={4} fill={palette.shadow} />
        <Path
          d="M0 20V100M0 92L-19 112M0 92L19 112M0 100V115M-22 20V-12H22V20"
          fill="none"
          stroke={palette.metal}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Book transform="scale(0.66)" />
        <Path
          d="M-25 22H25M0 56v6"
          stroke={palette.metal}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </G>
      <Player isSeated transform="translate(140 94) scale(0.6)" />
      <Label x={140} y={42}>
        Player
      </Label>
    </Scene>
  );
}

export function PostureScene(): ReactElement {
  const colors = useColors();
  return (
    <Scene>
      <Circle cx={160} cy={132} r={104} fill={colors.primary} opacity={0.1} />
      <Player transform="translate(160 126) scale(1.6)" />
      <Path
        d="M180 38H216M236 182H226M84 104V122M78 116l6 6 6-6M236 104V122M230 116l6 6 6-6"
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Label x={262} y={42}>
        Hair tied back
      </Label>
      <Label x={62} y={80}>
        Shoulders
      </Label>
      <Label x={62} y={94}>
        relaxed
      </Label>
      <Label x={272} y={179}>
        Fitted and
      </Label>
      <Label x={272} y={193}>
        patterned
      </Label>
    </Scene>
  );
}
