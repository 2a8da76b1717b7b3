import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '@/core/ui/theme';

import { LESSON_LINE_WIDTH, LESSON_PAGE, type Lesson } from './lesson';

/** The finished drawing in color. It fills its parent. */
export const LessonPicture = memo(function LessonPicture({ lesson }: { lesson: Lesson }) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${LESSON_PAGE.width} ${LESSON_PAGE.height}`}>
      {lesson.fills.map(({ path, color }, index) => (
        <Path key={index} d={path} fill={color} />
      ))}
      <G strokeWidth={LESSON_LINE_WIDTH} strokeLinecap="round" strokeLinejoin="round">
        {lesson.strokes.map(({ path, isFilled }, index) =>
          isFilled ? (
            <Path key={index} d={path} fill={colors.ink} fillRule="evenodd" />
          ) : (
            <Path key={index} d={path} fill="none" stroke={colors.ink} />
          ),
        )}
      </G>
    </Svg>
  );
});
