import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './Header';
import { Landscape } from './Landscape';
import { colors, shadows, useLayout } from './theme';
import { CONTENT_TOP_PADDING, useIsScrolled } from './useIsScrolled';

const MAX_CONTENT_WIDTH = 760;
const MAX_FOOTER_WIDTH = 520;
const FOOTER_CORNER_RADIUS = 28;

/** Gives scrolled content a visible edge to disappear under. */
const RAISED_HEADER_STYLE = { backgroundColor: colors.white, boxShadow: shadows.panel };

interface ScreenProps extends PropsWithChildren {
  header?: HeaderProps;
  /** The main buttons. They stay visible, above the keyboard too. */
  footer?: ReactNode;
  /** False for content that fills the screen or scrolls itself. */
  isScrollable?: boolean;
  /** For content that scrolls itself: whether it has left its top. */
  isContentScrolled?: boolean;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isContentScrolled = false,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isScrolled, scrollProps } = useIsScrolled();
  // Scrolling content continues behind the footer's rounded corners.
  const footerOverlap = footer ? FOOTER_CORNER_RADIUS : 0;
  const columnStyle = {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  } as const;
  const contentStyle = {
    ...columnStyle,
    gap: 14,
    paddingTop: CONTENT_TOP_PADDING,
    paddingBottom: footer ? 16 : insets.bottom + 16,
  };

  return (
    <View className="flex-1 bg-page">
      <Landscape />
      <View className="flex-1" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        <View
          className="z-10"
          style={[
            { paddingTop: insets.top },
            (isScrolled || isContentScrolled) && RAISED_HEADER_STYLE,
          ]}
        >
          <View style={columnStyle}>{header && <Header {...header} />}</View>
        </View>
        {isScrollable ? (
          <KeyboardAwareScrollView
            keyboardShouldPersistTaps="handled"
            bottomOffset={footerHeight + 48}
            style={{ flex: 1, marginBottom: -footerOverlap }}
            contentContainerStyle={{
              ...contentStyle,
              flexGrow: 1,
              paddingBottom: contentStyle.paddingBottom + footerOverlap,
            }}
            {...scrollProps}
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
            className="bg-white pt-3"
            style={{
              borderTopLeftRadius: FOOTER_CORNER_RADIUS,
              borderTopRightRadius: FOOTER_CORNER_RADIUS,
              paddingBottom: insets.bottom + 12,
              boxShadow: shadows.panel,
            }}
          >
            <View style={{ ...columnStyle, maxWidth: MAX_FOOTER_WIDTH, gap: 8 }}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
