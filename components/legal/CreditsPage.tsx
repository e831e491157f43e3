import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CREDIT_SECTIONS, type Credit, type CreditSection } from '@/data/credits';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useEnvironment } from '@/hooks/useEnvironment';
import { spacing } from '@/theme';

import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const ITEMS = CREDIT_SECTIONS.flatMap((section) => [section, ...section.credits]);

function SectionHeading({ name }: Pick<CreditSection, 'name'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.heading}>
      <Text role="heading" variant="title">
        {t(`settings.legal.credits.sections.${name}.title`)}
      </Text>
      <Text color="textSecondary">{t(`settings.legal.credits.sections.${name}.body`)}</Text>
    </Column>
  );
}

function CreditRow({ title, author, license, sourceUrl }: Credit): ReactNode {
  const { t } = useTranslation();
  const { urlOpener } = useEnvironment().platform;
  const opening = useMutation({ mutationFn: () => urlOpener.open(sourceUrl) });
  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={t('settings.legal.credits.byline', { author, license })}
        onPress={opening.mutate}
      />
    </View>
  );
}

export function CreditsPage(): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  return (
    <Screen
      header={<ScreenHeader title={t('settings.legal.credits.title')} />}
      isScrollable={false}
    >
      <FlashList
        data={ITEMS}
        contentContainerStyle={contentPadding}
        getItemType={(item) => ('credits' in item ? 'heading' : 'credit')}
        renderItem={({ item }) =>
          'credits' in item ? <SectionHeading name={item.name} /> : <CreditRow {...item} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  row: { paddingVertical: spacing.sm },
});
