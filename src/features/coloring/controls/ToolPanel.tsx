import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows, useLayout } from '@/core/ui/theme';

import { PaletteTray } from './PaletteTray';
import { ToolRail } from './ToolRail';
import type { ToolSettings } from './useToolSettings';

/** Memoized, so that a finished stroke does not render its forty buttons again. */
export const ToolPanel = memo(function ToolPanel({ settings }: { settings: ToolSettings }) {
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  return (
    <View
      className={`mt-0.5 rounded-t-[28px] border-t-4 border-white bg-rail ${isTablet ? 'gap-3 pt-3' : 'gap-1.5 pt-1.5'}`}
      style={{
        paddingBottom: Math.max(insets.bottom, isTablet ? 16 : 6),
        boxShadow: shadows.panel,
      }}
    >
      <ToolRail settings={settings} />
      <PaletteTray color={settings.color} onSelect={settings.selectColor} />
    </View>
  );
});
