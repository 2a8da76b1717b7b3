import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { Section } from '@/core/ui/Section';
import { Text } from '@/core/ui/Text';

import privacyNotice from './privacyNotice.json';
import terms from './terms.json';

function DocumentScreen({ document }: { document: typeof terms }) {
  return (
    <Screen header={{ title: document.title }}>
      <Panel className="gap-6">
        {document.sections.map(({ heading, paragraphs }) => (
          <Section key={heading} title={heading}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} color="label">
                {paragraph}
              </Text>
            ))}
          </Section>
        ))}
      </Panel>
    </Screen>
  );
}

export const PrivacyNoticeScreen = () => <DocumentScreen document={privacyNotice} />;

export const TermsScreen = () => <DocumentScreen document={terms} />;
