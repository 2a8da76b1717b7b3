import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

interface GridProps extends PropsWithChildren {
  columnCount: number;
  gap?: number;
}

/** Equal columns for a short list. Give a child the class `grow` to fill its row's height. */
export function Grid({ columnCount, gap = 12, children }: GridProps) {
  return (
    <View className="flex-row flex-wrap" style={{ margin: -gap / 2 }}>
      {Children.map(children, (child) =>
        child ? (
          <View style={{ width: `${Math.floor(1e4 / columnCount) / 100}%`, padding: gap / 2 }}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}
