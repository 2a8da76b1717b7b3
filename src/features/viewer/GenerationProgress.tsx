import { useLayout } from '@/core/ui/theme';

import { CrayonDrawing } from './CrayonDrawing';
import { SunsetFrame } from './SunsetFrame';

export function GenerationProgress({ title, message }: { title: string; message: string }) {
  const { width, height } = useLayout();
  const picture = <CrayonDrawing size={Math.min(width * 0.58, height * 0.33)} />;
  return <SunsetFrame role="progressbar" picture={picture} title={title} message={message} />;
}
