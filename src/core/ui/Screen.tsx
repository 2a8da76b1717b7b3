import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './Header';
import { Landscape } from './Landscape';
import { shadows, useLayout } from './theme';

const MAX_CONTENT_WIDTH = 760;
const MAX_FOOTER_WIDTH = 520;

interface ScreenProps extends PropsWithChildren {
  header?: HeaderProps;
  /** The main buttons. They stay visible, above the keyboard too. */
  footer?: ReactNode;
  /** False for content that fills the screen or scrolls itself. */
  isScrollable?: boolean;
}

export function Screen({ header, footer, isScrollable = true, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const columnStyle = {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  } as const;
  const contentStyle = {
    ...columnStyle,
    gap: 14,
    paddingTop: 4,
    paddingBottom: footer ? 16 : insets.bottom + 16,
  };

  return (
    <View className="flex-1 bg-page">
      <Landscape />
      <View
        className="flex-1"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {header && (
          <View style={columnStyle}>
            <Header {...header} />
          </View>
        )}
        {isScrollable ? (
          <KeyboardAwareScrollView
            keyboardShouldPersistTaps="handled"
            bottomOffset={footerHeight + 48}
            style={{ flex: 1 }}
            contentContainerStyle={{ ...contentStyle, flexGrow: 1 }}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={{ ...contentStyle, flex: 1 }}>{children}</View>
        )}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className="rounded-t-[28px] bg-white pt-3"
            style={{ paddingBottom: insets.bottom + 12, boxShadow: shadows.panel }}
          >
            <View style={{ ...columnStyle, maxWidth: MAX_FOOTER_WIDTH, gap: 8 }}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
