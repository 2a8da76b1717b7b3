import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, shadows } from '@/core/ui/theme';
import { TitleBlock } from '@/core/ui/TitleBlock';

const CLOUD_PATH = 'M0 0a13 13 0 0 1 5-25 19 19 0 0 1 36-4 15 15 0 0 1 13 29Z';
const STAR_PATH = 'M0-8Q1.5-1.5 8 0 1.5 1.5 0 8-1.5 1.5-8 0-1.5-1.5 0-8Z';

function SunsetSky() {
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 360 640"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.violet} />
          <Stop offset="0.3" stopColor={colors.pink} />
          <Stop offset="0.58" stopColor={colors.orange} />
          <Stop offset="0.82" stopColor={colors.yellow} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={640} fill={`url(#${gradientId})`} />
      <Circle cx={180} cy={500} r={150} fill={colors.yellow} opacity={0.35} />
      <Circle cx={180} cy={500} r={105} fill={colors['yellow-tint']} opacity={0.7} />
      <Path d="M0 490Q80 440 170 495T360 470V640H0Z" fill={colors.coral} opacity={0.55} />
      <Path d="M0 560Q110 500 210 545T360 535V640H0Z" fill={colors.pink} />
      <Path d={CLOUD_PATH} transform="translate(14 130)" fill={colors.white} opacity={0.55} />
      <Path
        d={CLOUD_PATH}
        transform="translate(296 400) scale(0.85)"
        fill={colors.white}
        opacity={0.55}
      />
      <Path d={STAR_PATH} transform="translate(300 70)" fill={colors.white} />
      <Path d={STAR_PATH} transform="translate(130 44) scale(0.6)" fill={colors.white} />
      <Path d={STAR_PATH} transform="translate(330 180) scale(0.7)" fill={colors.white} />
    </Svg>
  );
}

interface SunsetFrameProps extends PropsWithChildren {
  picture: ReactNode;
  title: string;
  message: string;
  role: 'progressbar' | 'alert';
}

/** The frame of a generation, running or failed. `children` are its buttons. */
export function SunsetFrame({ picture, title, message, role, children }: SunsetFrameProps) {
  return (
    <View className="grow rounded-panel bg-white p-1.5" style={{ boxShadow: shadows.panel }}>
      <View className="grow overflow-hidden rounded-[30px]">
        <SunsetSky />
        <View className="grow items-center justify-center py-4">{picture}</View>
        <View className="px-3 pb-3">
          <View className="w-full max-w-[440px] gap-3 self-center rounded-card bg-white p-4">
            <TitleBlock
              title={title}
              message={message}
              accessible
              role={role}
              aria-label={`${title} ${message}`}
            />
            {children}
          </View>
        </View>
      </View>
    </View>
  );
}
