import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { ScrollView, View } from 'react-native';

import type { Tool } from '@/features/coloring/operations';
import { getGroupSwatches } from '@/features/coloring/palette';
import { SwatchButton } from '@/features/coloring/SwatchButton';
import { ToolButton } from '@/features/coloring/ToolButton';
import type { DrawingHistory } from '@/features/coloring/useDrawingHistory';

import { LESSON_LINE_WIDTH } from './lesson';

const ERASER: Tool = { kind: 'erase', width: 56 };
/** The darkest hair color comes first, as the pencil to start with. */
const HAIR_SWATCHES = getGroupSwatches('hair');
const PENCIL_SWATCHES = [
  ...HAIR_SWATCHES.slice(0, 1),
  ...getGroupSwatches('rainbow'),
  ...getGroupSwatches('skin'),
];

const createPencil = (color: string): Tool => ({
  kind: 'brush',
  color,
  width: LESSON_LINE_WIDTH + 2,
});

export const DEFAULT_TOOL = createPencil(PENCIL_SWATCHES[0]!.color);

interface PracticeToolsProps {
  tool: Tool;
  onSelectTool: (tool: Tool) => void;
  history: DrawingHistory;
}

export function PracticeTools({ tool, onSelectTool, history }: PracticeToolsProps) {
  return (
    <View className="flex-row items-center gap-1.5">
      <ToolButton label="Undo" icon={Undo2} isDisabled={!history.canUndo} onPress={history.undo} />
      <ToolButton
        label="Eraser"
        icon={Eraser}
        isSelected={tool.kind === 'erase'}
        onPress={() => onSelectTool(ERASER)}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2"
      >
        {PENCIL_SWATCHES.map((swatch) => (
          <SwatchButton
            key={swatch.color}
            swatch={swatch}
            isSelected={tool.kind === 'brush' && tool.color === swatch.color}
            onPress={() => onSelectTool(createPencil(swatch.color))}
          />
        ))}
      </ScrollView>
    </View>
  );
}
