import Palette from 'lucide-react-native/icons/palette';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Dialog } from '@/core/ui/Dialog';
import { colors, useLayout } from '@/core/ui/theme';

import { getGroupSwatches, SWATCH_GROUPS, SWATCHES, type Swatch } from '../palette';
import { SwatchButton } from '../SwatchButton';
import { ToolButton } from '../ToolButton';

interface PaletteProps {
  color: string;
  onSelect: (color: string) => void;
}

const PHONE_SWATCH_SIZE = 48;

function splitIntoColumns(swatches: Swatch[], rowCount: number): Swatch[][] {
  return Array.from({ length: Math.ceil(swatches.length / rowCount) }, (_, columnIndex) =>
    swatches.slice(columnIndex * rowCount, (columnIndex + 1) * rowCount),
  );
}

function SwatchList({ swatches, color, onSelect }: PaletteProps & { swatches: Swatch[] }) {
  return swatches.map((swatch) => (
    <SwatchButton
      key={swatch.name}
      swatch={swatch}
      isSelected={swatch.color === color}
      onPress={() => onSelect(swatch.color)}
    />
  ));
}

function AllColorsDialog({ onClose, ...palette }: PaletteProps & { onClose: () => void }) {
  return (
    <Dialog title="All colors" onClose={onClose}>
      <View className="gap-1.5">
        {SWATCH_GROUPS.map((group) => (
          <View
            key={group}
            className="flex-row flex-wrap justify-center rounded-card bg-rail py-0.5"
          >
            <SwatchList swatches={getGroupSwatches(group)} {...palette} />
          </View>
        ))}
      </View>
    </Dialog>
  );
}

/** All 35 swatches. On a phone they scroll, and a button shows them at once. */
export function PaletteTray({ color, onSelect }: PaletteProps) {
  const { height, isTablet } = useLayout();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const rowCount = height < 700 ? 1 : height < 1000 ? 2 : 3;

  function selectFromDialog(selectedColor: string) {
    onSelect(selectedColor);
    setIsDialogOpen(false);
    const columnIndex = SWATCHES.findIndex((swatch) => swatch.color === selectedColor) / rowCount;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, columnIndex - 1.5) * PHONE_SWATCH_SIZE });
  }

  return (
    <View className="flex-row items-center">
      {!isTablet && (
        <View className="pl-2 pr-1.5">
          <ToolButton
            label="All colors"
            icon={Palette}
            iconFill={colors.yellow}
            onPress={() => setIsDialogOpen(true)}
          />
        </View>
      )}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label="Colors"
        showsHorizontalScrollIndicator={false}
        className="rounded-l-[26px]"
        contentContainerStyle={{
          flexGrow: 1,
          gap: 8,
          paddingRight: 8,
          paddingLeft: isTablet ? 8 : 0,
          justifyContent: 'center',
        }}
      >
        {SWATCH_GROUPS.map((group) => (
          <View key={group} className="flex-row rounded-[26px] bg-white p-0.5">
            {splitIntoColumns(getGroupSwatches(group), rowCount).map((swatches, columnIndex) => (
              <View key={columnIndex}>
                <SwatchList swatches={swatches} color={color} onSelect={onSelect} />
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
      {isDialogOpen && (
        <AllColorsDialog
          color={color}
          onSelect={selectFromDialog}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
