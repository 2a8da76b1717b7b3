import Constants from 'expo-constants';
import { View } from 'react-native';

import { EmptyState } from '@/core/ui/EmptyState';
import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { Section } from '@/core/ui/Section';
import { Text } from '@/core/ui/Text';

import acknowledgements from './acknowledgements.json';

export function AboutScreen() {
  return (
    <Screen header={{ title: 'About' }}>
      <Panel>
        <EmptyState
          artwork="mascot"
          title="Crayonberry"
          message={`Version ${Constants.expoConfig?.version}`}
        />
      </Panel>
      <Panel>
        <Section
          title="Licenses"
          description="Crayonberry is made with the help of this open work."
        >
          {acknowledgements.map(({ name, use, authors, license }) => (
            <View
              key={name}
              accessible
              className="rounded-card border-control border-divider bg-white p-3"
            >
              <Text variant="label">{name}</Text>
              <Text variant="caption" color="label">
                {use}. By {authors}.
              </Text>
              <Text variant="caption" color="muted">
                {license}
              </Text>
            </View>
          ))}
        </Section>
      </Panel>
    </Screen>
  );
}
