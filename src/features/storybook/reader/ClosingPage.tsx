import Printer from 'lucide-react-native/icons/printer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ScrollView } from 'react-native';

import { Button } from '@/core/ui/Button';
import { EmptyState } from '@/core/ui/EmptyState';

interface ClosingPageProps {
  isPrinting: boolean;
  onPrint: () => void;
  onDelete: () => void;
}

export function ClosingPage({ isPrinting, onPrint, onDelete }: ClosingPageProps) {
  return (
    <ScrollView contentContainerClassName="grow justify-center px-4">
      <EmptyState artwork="celebration" title="The End" message="Every picture is yours to color.">
        <Button
          label="Print the book"
          variant="secondary"
          icon={Printer}
          isLoading={isPrinting}
          onPress={onPrint}
        />
        <Button label="Delete" variant="link" icon={Trash2} className="-mt-3" onPress={onDelete} />
      </EmptyState>
    </ScrollView>
  );
}
