import { StyleSheet } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import type { ReactNode } from 'react';

const INK_COLOR = '#1F1B16';
const PAPER_COLOR = '#F4EFE3';
const BAR_WIDTHS = [1, 1, 3, 1, 2, 1, 1, 3, 2, 1, 1, 2, 3, 1, 2, 1, 3, 1, 1];
const RECEIPT_ROW_WIDTHS = [96, 72, 110, 84, 64, 102, 78, 92, 58, 88, 70];

type SceneProps = { isTorchOn: boolean };

function Scene({ isTorchOn, children }: SceneProps & { children: ReactNode }) {
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 390 780"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={390} height={780} fill="#171512" />
      <G opacity={isTorchOn ? 0.95 : 0.55}>{children}</G>
    </Svg>
  );
}

export function PackScene({ isTorchOn }: SceneProps) {
  return (
    <Scene isTorchOn={isTorchOn}>
      <G transform="rotate(-3 195 390)">
        <Rect x={65} y={170} width={260} height={400} rx={14} fill="#8A5A2B" />
        <Rect x={95} y={210} width={200} height={26} rx={6} fill="#F0C35B" />
        <Rect x={125} y={248} width={140} height={12} rx={6} fill="#D9B98C" />
        <Rect x={105} y={330} width={180} height={110} fill={PAPER_COLOR} />
        {BAR_WIDTHS.map((width, index) => (
          <Rect
            key={index}
            x={121 + index * 8}
            y={346}
            width={width * 2}
            height={78}
            fill={INK_COLOR}
          />
        ))}
      </G>
    </Scene>
  );
}

export function ReceiptScene({ isTorchOn }: SceneProps) {
  return (
    <Scene isTorchOn={isTorchOn}>
      <G transform="rotate(2 195 390)">
        <Rect x={90} y={170} width={210} height={410} fill={PAPER_COLOR} />
        <Rect x={145} y={198} width={100} height={14} fill={INK_COLOR} />
        {RECEIPT_ROW_WIDTHS.map((width, index) => (
          <G key={index} transform={`translate(0 ${246 + index * 27})`}>
            <Rect x={108} width={width} height={7} fill={INK_COLOR} />
            <Rect x={252} width={30} height={7} fill={INK_COLOR} />
          </G>
        ))}
      </G>
    </Scene>
  );
}
