import Brush from 'lucide-react-native/icons/brush';
import Eraser from 'lucide-react-native/icons/eraser';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import { View } from 'react-native';

import { useLayout } from '@/core/ui/theme';

import { getPaintColor } from '../operations';
import { ToolButton } from '../ToolButton';
import { InsideLinesPicture } from './InsideLinesPicture';
import { BRUSH_SIZES, type BrushSize, type ToolSettings } from './useToolSettings';

const TOOLS = [
  { kind: 'fill', label: 'Fill', icon: PaintBucket },
  { kind: 'brush', label: 'Brush', icon: Brush },
  { kind: 'erase', label: 'Eraser', icon: Eraser },
] as const;

/** A narrower screen has one size button, which steps through the sizes. */
const MIN_WIDTH_FOR_ALL_SIZES = 384;

function SizeDot({ size, color }: { size: BrushSize; color: string }) {
  return (
    <View
      className="rounded-full border border-ink"
      style={{ width: size.dotSize, height: size.dotSize, backgroundColor: color }}
    />
  );
}

function SizeButtons({ settings }: { settings: ToolSettings }) {
  const { width } = useLayout();
  const { tool, size, selectSize } = settings;
  const color = getPaintColor(tool);

  if (width < MIN_WIDTH_FOR_ALL_SIZES) {
    const nextSize = BRUSH_SIZES[BRUSH_SIZES.indexOf(size) + 1] ?? BRUSH_SIZES[0];
    return (
      <ToolButton label={`Brush size: ${size.name}`} onPress={() => selectSize(nextSize)}>
        <SizeDot size={size} color={color} />
      </ToolButton>
    );
  }
  return BRUSH_SIZES.map((option) => (
    <ToolButton
      key={option.name}
      label={`${option.name} line`}
      isSelected={option === size && tool.kind !== 'fill'}
      onPress={() => selectSize(option)}
    >
      <SizeDot size={option} color={color} />
    </ToolButton>
  ));
}

export function ToolRail({ settings }: { settings: ToolSettings }) {
  const { isTablet } = useLayout();
  const { tool, color, staysInsideLines } = settings;
  const groupClasses = `flex-row ${isTablet ? 'gap-2' : 'gap-[3px]'}`;
  return (
    <View className={`flex-row justify-center ${isTablet ? 'gap-8' : 'gap-3'}`}>
      <View role="radiogroup" aria-label="Tools" className={groupClasses}>
        {TOOLS.map(({ kind, label, icon }) => (
          <ToolButton
            key={kind}
            label={label}
            icon={icon}
            iconFill={kind === 'erase' ? 'white' : color}
            isSelected={tool.kind === kind}
            onPress={() => settings.selectKind(kind)}
          />
        ))}
      </View>
      <View className={groupClasses}>
        <SizeButtons settings={settings} />
      </View>
      <ToolButton
        label="Stay inside the lines"
        isSwitch
        isSelected={staysInsideLines}
        onPress={settings.toggleInsideLines}
      >
        <InsideLinesPicture
          color={color}
          size={isTablet ? 42 : 32}
          staysInsideLines={staysInsideLines}
        />
      </ToolButton>
    </View>
  );
}
