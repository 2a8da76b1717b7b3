import { colors } from '@/core/ui/theme';

/** Each screen renders the design system's own header. */
export const stackScreenOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.page },
};
