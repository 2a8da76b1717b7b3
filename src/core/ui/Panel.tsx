import { View, type ViewProps } from 'react-native';

import { shadows, useLayout } from './theme';

/** The cream surface with a white rim that content stands on. */
export function Panel({ className = '', style, ...props }: ViewProps) {
  const { panelPadding } = useLayout();
  return (
    <View
      className={`gap-4 rounded-panel border-rim border-white bg-panel ${className}`}
      style={[{ padding: panelPadding, boxShadow: shadows.panel }, style]}
      {...props}
    />
  );
}
