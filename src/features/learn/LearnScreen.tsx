import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { View } from 'react-native';

import { describeError } from '@/core/api/errorMessages';
import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { Artwork } from '@/core/ui/Artwork';
import { Button } from '@/core/ui/Button';
import { Grid } from '@/core/ui/Grid';
import { Notice } from '@/core/ui/Notice';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { OptionCard } from '@/core/ui/OptionCard';
import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { useLayout } from '@/core/ui/theme';
import { CreditCost } from '@/features/billing/CreditCost';
import { useCreditCheck } from '@/features/billing/useCreditCheck';
import type { Child } from '@/features/children/queries';
import { WithSelectedChild } from '@/features/children/WithSelectedChild';
import { getCreationHref } from '@/features/creations/routes';

import { CATEGORIES, CATEGORY_IDS, LETTERS, NUMBERS, type Category } from './categories';
import { CategoryPreview } from './CategoryPreview';
import { useCreateLearnPage } from './queries';
import { ValuePicker } from './ValuePicker';

const TITLE = 'Learn';

function LearnForm({ child }: { child: Child }) {
  const { isTablet, isCompact, hasLargeText } = useLayout();
  const isOnline = useIsOnline();
  const checkCredit = useCreditCheck('page');
  const createPage = useCreateLearnPage();
  const [category, setCategory] = useState<Category>('letters');
  const [letter, setLetter] = useState<string>();
  const [number, setNumber] = useState<number>();

  const options = {
    category,
    letter: category === 'letters' ? letter : undefined,
    number: category === 'numbers' ? number : undefined,
  };
  const selectedValue = options.letter ?? options.number;

  async function submitPage() {
    if (!(await checkCredit())) return;
    createPage.mutate(
      { childId: child.id, options },
      { onSuccess: (creation) => router.navigate(getCreationHref(creation)) },
    );
  }

  return (
    <Screen
      header={{ title: TITLE, subtitle: `A new page for ${child.name}` }}
      footer={
        <>
          {createPage.error && <Notice variant="error" message={describeError(createPage.error)} />}
          <Button
            label={selectedValue === undefined ? 'Create' : `Create a page for ${selectedValue}`}
            icon={Sparkles}
            isLoading={createPage.isPending}
            isDisabled={!isOnline}
            onPress={() => void submitPage()}
          />
          <CreditCost kind="page" />
        </>
      }
    >
      <OfflineBanner message="Creating a page needs a connection." />
      <Panel>
        <View role="radiogroup" aria-label="Kind of page">
          <Grid columnCount={isTablet && !hasLargeText ? 4 : 2} gap={10}>
            {CATEGORY_IDS.map((id) => (
              <OptionCard
                key={id}
                label={CATEGORIES[id].label}
                isSelected={id === category}
                onPress={() => setCategory(id)}
                className="grow"
              >
                <Artwork
                  name={CATEGORIES[id].artwork}
                  height={isTablet ? 104 : isCompact ? 56 : 76}
                />
              </OptionCard>
            ))}
          </Grid>
        </View>
      </Panel>
      {category === 'letters' && (
        <Panel>
          <ValuePicker
            title="Pick a letter"
            values={LETTERS}
            maxPhoneColumnCount={6}
            selectedValue={letter}
            onSelect={setLetter}
          />
        </Panel>
      )}
      {category === 'numbers' && (
        <Panel>
          <ValuePicker
            title="Pick a number"
            values={NUMBERS}
            maxPhoneColumnCount={5}
            selectedValue={number}
            onSelect={setNumber}
          />
        </Panel>
      )}
      <Panel>
        <CategoryPreview key={`${category}/${isOnline}`} category={category} child={child} />
      </Panel>
    </Screen>
  );
}

export function LearnScreen() {
  return (
    <WithSelectedChild title={TITLE}>{(child) => <LearnForm child={child} />}</WithSelectedChild>
  );
}
