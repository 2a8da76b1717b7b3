import { View, type ViewProps } from 'react-native';

import { shadows, useLayout } from './theme';

/** The cream surface with a white rim that content stands on. */
export function Panel({ className = '', style, ...props }: ViewProps) {
  const { isCompact, isTablet } = useLayout();
  const padding = isTablet ? 'p-7' : isCompact ? 'p-3' : 'p-4';
  return (
    <View
      className={`gap-4 rounded-panel border-rim border-white bg-panel ${padding} ${className}`}
      style={[{ boxShadow: shadows.panel }, style]}
      {...props}
    />
  );
}
