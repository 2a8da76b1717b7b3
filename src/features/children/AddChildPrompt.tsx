import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/core/ui/Button';
import { EmptyState } from '@/core/ui/EmptyState';
import { Panel } from '@/core/ui/Panel';

export function AddChildPrompt() {
  return (
    <Panel>
      <EmptyState
        artwork="mascot"
        title="Who’s coloring?"
        message="Add your child, so that every page and story fits their age."
      >
        <Button label="Add a child" icon={Plus} onPress={() => router.navigate('/children/new')} />
      </EmptyState>
    </Panel>
  );
}
