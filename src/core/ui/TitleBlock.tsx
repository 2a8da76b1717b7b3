import { View, type ViewProps } from 'react-native';

import { Text } from './Text';

interface TitleBlockProps extends ViewProps {
  title: string;
  message: string;
}

/** A centered title above one sentence. */
export function TitleBlock({ title, message, ...props }: TitleBlockProps) {
  return (
    <View className="gap-1" {...props}>
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="label" className="text-center">
        {message}
      </Text>
    </View>
  );
}
