import { Image } from 'expo-image';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import examplePage from '@assets/example-page.png';
import examplePhoto from '@assets/example-photo.jpg';
import { Button } from '@/core/ui/Button';
import { Panel } from '@/core/ui/Panel';
import { colors, shadows } from '@/core/ui/theme';
import { TitleBlock } from '@/core/ui/TitleBlock';

interface ExamplePictureProps {
  source: number;
  alt: string;
  aspectRatio: number;
  tiltClass: string;
}

function ExamplePicture({ source, alt, aspectRatio, tiltClass }: ExamplePictureProps) {
  return (
    <View
      className={`max-w-[200px] flex-1 rounded-tool bg-white p-1.5 ${tiltClass}`}
      style={{ boxShadow: shadows.panel }}
    >
      <Image
        source={source}
        accessible
        accessibilityLabel={alt}
        style={{ width: '100%', aspectRatio, borderRadius: 8 }}
      />
    </View>
  );
}

/** Shows an account with no page credits what a credit makes. */
export function ExamplePanel({ hasPlan }: { hasPlan: boolean }) {
  return (
    <Panel>
      <View className="flex-row items-center justify-center gap-2 px-1 pt-1">
        <ExamplePicture
          source={examplePhoto}
          alt="An example photo"
          aspectRatio={1.1}
          tiltClass="-rotate-3"
        />
        <ArrowRight size={26} strokeWidth={3} color={colors.primary} />
        <ExamplePicture
          source={examplePage}
          alt="The coloring page made from it"
          aspectRatio={1 / 1.4}
          tiltClass="rotate-3"
        />
      </View>
      <TitleBlock
        title={hasPlan ? 'Ready for more pages?' : 'Your photos, ready to color'}
        message={
          hasPlan
            ? 'Add a pack any time. Extra pages never expire.'
            : 'A plan gives you 100 pages like this every month.'
        }
      />
      <Button
        label={hasPlan ? 'Get more pages' : 'See plans'}
        onPress={() => router.navigate('/plan')}
      />
    </Panel>
  );
}
